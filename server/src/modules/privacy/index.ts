export { privacyModule } from './page.ts';
