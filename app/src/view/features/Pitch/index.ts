export { MerchantPlaceRow } from './MerchantPlaceRow';
export { MovePickupSection } from './MovePickupSection';
export { OwnPitch } from './OwnPitch';
export { PickupElsewhere } from './PickupElsewhere';
export { PickupPlace } from './PickupPlace';
export { PitchSection } from './PitchSection';
export { useOpeningPitch } from './useOpeningPitch';
