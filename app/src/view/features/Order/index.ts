export { MerchantMoves, type MoveHandlers } from './MerchantMoves';
export { MoveFailureBanner, type MoveFailure } from './MoveFailureBanner';
export { OrderSlip } from './OrderSlip';
export { OrderFlow } from './OrderFlow';
export { OrderLines } from './OrderLines';
export { STATUS_LOOKS } from './statusLooks';
export { useOrderSheet } from './useOrderSheet';
export { describeOrder, summariseLines } from './wording';
