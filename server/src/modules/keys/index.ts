export { keysModule } from './sweep.ts';
export {
  eraseWithdrawnKeys,
  keyWithdrawn,
  refuseIfWithdrawn,
  withdrawKey,
  type FindKeyUse,
} from './withdraw.ts';
