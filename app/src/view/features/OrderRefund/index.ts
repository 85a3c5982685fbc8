export { NoShowSection } from './NoShowSection';
export { RefundRequestPanel } from './RefundRequestPanel';
export { RefundSection } from './RefundSection';
