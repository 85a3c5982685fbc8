export { DeadLinkScreen } from './DeadLinkScreen';
