import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { PAGE_SIZE } from '@vendor-wallet/contract';

/** Only the first page of top-ups is ever shown, so this forgets none that could come back. */
export const MAX_NOTES = 2 * PAGE_SIZE;

/** A top-up that this device follows. Its marks name a stage, so a later stage is news again. */
export interface TopUpNote {
  id: string;
  told?: string;
  dismissed?: string;
}

export const noteOn = (notes: TopUpNote[], id: string) => notes.find(note => note.id === id);

export const topUpNewsSlice = createSlice({
  name: 'topUpNews',
  initialState: [] as TopUpNote[],
  reducers: {
    topUpNoted(notes, { payload }: PayloadAction<TopUpNote>) {
      const note = noteOn(notes, payload.id);
      if (note) Object.assign(note, payload);
      else notes.push(payload);
      if (notes.length > MAX_NOTES) notes.shift();
    },
  },
});

export const { topUpNoted } = topUpNewsSlice.actions;
