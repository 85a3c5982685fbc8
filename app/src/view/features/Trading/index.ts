export { OutsideHoursWarning } from './OutsideHoursWarning';
export { UsualWait } from './UsualWait';
