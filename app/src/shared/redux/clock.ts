import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** How far the server's clock is ahead of this device's. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    clockCorrected: (_, { payload: offsetMs }: PayloadAction<number>) => ({ offsetMs }),
  },
});

export const { clockCorrected } = clockSlice.actions;
