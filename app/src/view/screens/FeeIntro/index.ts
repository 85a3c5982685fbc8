export { FeeIntroScreen } from './FeeIntroScreen';
