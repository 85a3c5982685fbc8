export { authenticate } from './authenticate.ts';
export { DEVICE_KNOWN_FOR_MS } from './devices.ts';
export { enterCode } from './enter-code.ts';
export { countAttempt, LONGEST_WINDOW_MS, type RateLimit } from './rate-counts.ts';
export { identityModule } from './routes.ts';
export { WITHOUT_ROLE_KEPT_MS } from './sweep.ts';
export { REFRESH_MS } from './tokens.ts';
export {
  assignRole,
  ERASED_NAME,
  eraseUser,
  lockAccount,
  readUser,
  signIn,
  updateUser,
  type UserRow,
} from './users.ts';
