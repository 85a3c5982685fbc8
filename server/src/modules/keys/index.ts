export { keysModule } from './sweep.ts';
export {
  eraseWithdrawnKeys,
  keyWithdrawn,
  refuseIfWithdrawn,
  withdrawKey,
  WITHDRAWN_KEY_KEPT_MS,
  type FindKeyUse,
} from './withdraw.ts';
