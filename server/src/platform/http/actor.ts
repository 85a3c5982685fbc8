import type { Access, Role } from '@vendor-wallet/contract';
import { Refusal } from '../refusal.ts';

/** Someone with a role and a wallet. Services take one from authentication, never from a body. */
export interface Member {
  userId: string;
  role: Role;
  displayName: string;
  walletId: string;
}

/** The holder of a valid session token, who may not have chosen a role yet. */
export type Bearer = { signInId: string; expiresAt: Date } & (
  Member | { userId: string; role: null }
);

export type Authenticate = (sessionToken: string) => Promise<Bearer | undefined>;

export type ActorFor<A extends Access> = A extends 'public'
  ? null
  : A extends 'signed-in'
    ? Bearer
    : Bearer & Member;

export function admit(bearer: Bearer | null, access: Exclude<Access, 'public'>): Bearer {
  if (!bearer) {
    throw new Refusal('unauthorized');
  }
  if (access !== 'signed-in' && bearer.role === null) {
    throw new Refusal('forbidden', 'Choose a role first.');
  }
  if ((access === 'consumer' || access === 'merchant') && bearer.role !== access) {
    throw new Refusal('forbidden', `Only a ${access} can do that.`);
  }
  return bearer;
}
