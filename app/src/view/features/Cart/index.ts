export { AddToCart } from './AddToCart';
export { CartBar } from './CartBar';
export { CheckoutProvider, useCheckout } from './Checkout';
export { OrderAgain } from './OrderAgain';
export { outcomeOf } from './outcomeOf';
export { isRenamed, isRepriced, reviewCart, type ReviewedLine } from './reviewCart';
export { useNoOrders } from './useNoOrders';
