export { ClosingReminder } from './ClosingReminder';
export { trackClosing } from './trackClosing';
export { OutsideHoursWarning } from './OutsideHoursWarning';
export { STALL } from './sections';
export { TradingSheet } from './TradingSheet';
export { UsualWait } from './UsualWait';
export { whyNoOrders, type NoOrders } from './whyNoOrders';
