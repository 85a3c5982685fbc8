export { TakeOffBanner } from './TakeOffBanner';
export { TakeOffSection } from './TakeOffSection';
