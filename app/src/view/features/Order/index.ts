export { OrderFlow } from './OrderFlow';
