export { AmountTiles } from './AmountTiles';
export { CardPaymentSheet } from './CardPaymentSheet';
export { PayByCardButton } from './PayByCardButton';
export { onItsWayMinorOf, topUpUnderWay } from './stages';
export { TopUpFlow } from './TopUpFlow';
export { TopUpSheet } from './TopUpSheet';
export { UncreditedTopUps } from './UncreditedTopUps';
export { useCardPayment, type CardPayment, type SheetControl } from './useCardPayment';
