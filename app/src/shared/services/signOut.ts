import { routes } from '@vendor-wallet/contract';
import { api } from './api';
import { forgetSignIn } from './signIn';

/** Ends the sign-in on the server if it can be reached, and on this device in any case. */
export const signOut = () => api(routes.signOut).then(forgetSignIn, forgetSignIn);
