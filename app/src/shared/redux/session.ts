import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@vendor-wallet/contract';

interface Session {
  /** `identifying`: the device holds tokens and has yet to learn whose they are. */
  stage: 'signedOut' | 'identifying' | 'choosingRole' | 'member';
  user: User | null;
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
    signedOut: () => nobody,
  },
});

export const { signedIn, userChanged, signedOut } = sessionSlice.actions;
