export { MissedOrdersBanner } from './MissedOrdersBanner';
export { PastOrdersButton } from './PastOrdersButton';
