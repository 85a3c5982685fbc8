export { MerchantMoves } from './MerchantMoves';
export { MoveFailureBanner, type MoveFailure } from './MoveFailureBanner';
export { OrderSlip } from './OrderSlip';
export { OrderFlow } from './OrderFlow';
export { OrderLines } from './OrderLines';
export { STATUS_LOOKS } from './statusLooks';
export { describeOrder, summariseLines } from './wording';
