export { OrderTrackingScreen } from './OrderTrackingScreen';
