import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, userChanged } from './session';

export type DraftName = 'signIn' | 'setUp' | `dish:${string}`;

/** For each form that is half done, the fields that its user has changed. */
type Drafts = Partial<Record<DraftName, object>>;

const none: Drafts = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: none,
  reducers: {
    /** With no `fields`, the draft is dropped. */
    draftChanged(drafts, { payload }: PayloadAction<{ name: DraftName; fields?: object }>) {
      drafts[payload.name] = payload.fields;
    },
  },
  extraReducers: on =>
    on
      .addCase(signedIn, () => none)
      .addCase(userChanged, (drafts, { payload: user }) => {
        if (user?.merchantId) delete drafts.setUp;
      }),
});

export const { draftChanged } = draftsSlice.actions;
