export { MerchantPlaceRow } from './MerchantPlaceRow';
export { MovePickupSection } from './MovePickupSection';
export { OwnPitch } from './OwnPitch';
export { PickupPlace } from './PickupPlace';
