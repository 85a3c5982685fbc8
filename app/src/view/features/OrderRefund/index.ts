export { NoShowSection } from './NoShowSection';
export { RefundSection } from './RefundSection';
export { RequestBanner } from './RequestBanner';
export { TurnDownOffer } from './TurnDownOffer';
