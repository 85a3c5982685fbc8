import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { userChanged } from './session';

/** The latest link that has opened the app, until it is followed. It may wait for a sign-in. */
interface Link {
  path?: string;
  /** Set by the link on a checkout's return page, which names no screen. */
  topUpId?: string;
  /**
   * `path`, until the server has said who is signed in. A link is followed at once, so that it
   * opens offline, but the stored sign-in may then prove to have lapsed.
   */
  unconfirmed?: string;
}

const none: Link = {};

/** The link that the next sign-in should lead to, if the present one has lapsed or there is none. */
export const unmetPath = (link?: Link) => link?.path ?? link?.unconfirmed;

export const linkSlice = createSlice({
  name: 'link',
  initialState: none,
  reducers: {
    linkArrived: (_, { payload: path }: PayloadAction<string>) => ({ path, unconfirmed: path }),
    returnLinkArrived: (_, { payload: topUpId }: PayloadAction<string>) => ({ topUpId }),
    linkFollowed: ({ unconfirmed }) => ({ unconfirmed }),
  },
  extraReducers: on => on.addCase(userChanged, link => void delete link.unconfirmed),
});

export const { linkArrived, returnLinkArrived, linkFollowed } = linkSlice.actions;
