export { AmountTiles } from './AmountTiles';
export { CardPaymentSheet } from './CardPaymentSheet';
export { PayByCardButton } from './PayByCardButton';
export { TopUpSheet } from './TopUpSheet';
export { UncreditedTopUps } from './UncreditedTopUps';
export type { CardPayment } from './useCardPayment';
