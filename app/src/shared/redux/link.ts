import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The latest link that has opened the app, until it is followed. It may wait for a sign-in. */
interface Link {
  path?: string;
  /** Set by the link on a checkout's return page, which names no screen. */
  topUpId?: string;
}

const none: Link = {};

export const linkSlice = createSlice({
  name: 'link',
  initialState: none,
  reducers: {
    linkArrived: (_, { payload: path }: PayloadAction<string>) => ({ path }),
    returnLinkArrived: (_, { payload: topUpId }: PayloadAction<string>) => ({ topUpId }),
    linkFollowed: () => none,
  },
});

export const { linkArrived, returnLinkArrived, linkFollowed } = linkSlice.actions;
