export { AddToCart } from './AddToCart';
export { CartBar } from './CartBar';
