export { authenticate } from './authenticate.ts';
export { enterCode } from './enter-code.ts';
export { countAttempt, type RateLimit } from './rate-counts.ts';
export { identityModule } from './routes.ts';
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
