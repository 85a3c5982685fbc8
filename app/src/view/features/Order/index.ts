export { hasPassed } from './estimate';
export { MerchantMoves, type MoveHandlers } from './MerchantMoves';
export { MoveFailureBanner, type MoveFailure } from './MoveFailureBanner';
export { OrderSlip } from './OrderSlip';
export { OrderFlow } from './OrderFlow';
export { OrderLines } from './OrderLines';
export { endedByRefund, exceptionOf, isOutOfTime, STATUS_LOOKS, type Look } from './statusLooks';
export { useOrderSheet } from './useOrderSheet';
export { describeOrder, summariseLines, summariseRemoved } from './wording';
