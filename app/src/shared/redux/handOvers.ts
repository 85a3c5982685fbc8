import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * For each order whose pickup code this device has sent, the id that went with it. An order that is
 * collected keeps that id, which tells this device, and no other, to hand it over.
 */
export const handOversSlice = createSlice({
  name: 'handOvers',
  initialState: {} as Record<string, string>,
  reducers: {
    codeSent(ids, { payload }: PayloadAction<{ orderId: string; handOverId: string }>) {
      ids[payload.orderId] = payload.handOverId;
    },
    handOverSettled: (ids, { payload: orderId }: PayloadAction<string>) =>
      Object.fromEntries(Object.entries(ids).filter(([id]) => id !== orderId)),
  },
});

export const { codeSent, handOverSettled } = handOversSlice.actions;
