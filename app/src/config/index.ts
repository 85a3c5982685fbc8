export { version as appVersion } from '../../package.json';
export { serverUrl } from './serverUrl';
