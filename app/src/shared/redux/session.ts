import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@vendor-wallet/contract';

interface Session {
  /** `identifying`: the device holds tokens and has yet to learn whose they are. */
  stage: 'signedOut' | 'identifying' | 'choosingRole' | 'member';
  user: User | null;
  /** The last sign-in ended because the server refused it, and not because its owner left. */
  wasRefused?: boolean;
}

const nobody: Session = { stage: 'signedOut', user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: nobody,
  reducers: {
    signedIn: (): Session => ({ stage: 'identifying', user: null }),
    /** Null for someone who has not chosen a role. */
    userChanged(session, { payload: user }: PayloadAction<User | null>): Session {
      if (session.stage === 'signedOut') return session;
      return { stage: user ? 'member' : 'choosingRole', user };
    },
    signedOut: (_, { payload }: PayloadAction<{ wasRefused: boolean }>) => ({
      ...nobody,
      ...payload,
    }),
  },
});

export const { signedIn, userChanged, signedOut } = sessionSlice.actions;
