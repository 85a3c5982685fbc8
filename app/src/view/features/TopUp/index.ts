export { AmountTiles } from './AmountTiles';
export { CardPaymentSheet, type SheetControl } from './CardPaymentSheet';
export { PayByCardButton } from './PayByCardButton';
export { TopUpSheet } from './TopUpSheet';
export { UncreditedTopUps } from './UncreditedTopUps';
export type { CardPayment } from './useCardPayment';
export { useWhen } from './useWhen';
