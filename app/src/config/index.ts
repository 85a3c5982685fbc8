export { serverUrl } from './serverUrl';
