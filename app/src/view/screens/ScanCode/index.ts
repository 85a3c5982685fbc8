export { ScanCodeScreen } from './ScanCodeScreen';
