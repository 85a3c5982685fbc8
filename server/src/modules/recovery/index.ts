export { findOwnerlessByReference, returnOwnerless } from './ownerless.ts';
export { recover, type Recovered } from './recover.ts';
