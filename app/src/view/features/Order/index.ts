export { MerchantMoves } from './MerchantMoves';
export { MoveFailureBanner, type MoveFailure } from './MoveFailureBanner';
export { OrderCard } from './OrderCard';
export { OrderFlow } from './OrderFlow';
export { OrderLines } from './OrderLines';
export { STATUS_LOOKS } from './statusLooks';
export { describeOrder, summariseLines } from './wording';
