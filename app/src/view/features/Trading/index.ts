export { ClosingReminder } from './ClosingReminder';
export { OutsideHoursWarning } from './OutsideHoursWarning';
export { STALL } from './sections';
export { TradingSheet } from './TradingSheet';
export { useClosingAlerts } from './useClosingAlerts';
export { UsualWait } from './UsualWait';
export { whyNoOrders, type NoOrders } from './whyNoOrders';
