import { awaitsRefund, isPickupElsewhere, type Order, type Pitch } from '@vendor-wallet/contract';

export const canMovePickup = (order: Order, to: Pitch) =>
  isPickupElsewhere(order, to) && !awaitsRefund(order);
