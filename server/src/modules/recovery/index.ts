export { recover, type Recovered } from './recover.ts';
