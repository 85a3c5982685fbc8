export { OutsideHoursWarning } from './OutsideHoursWarning';
export { UsualWait } from './UsualWait';
export { whyNoOrders, type NoOrders } from './whyNoOrders';
