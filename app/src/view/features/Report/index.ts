export { SendReport } from './SendReport';
