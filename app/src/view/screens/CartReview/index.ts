export { CartReviewScreen } from './CartReviewScreen';
