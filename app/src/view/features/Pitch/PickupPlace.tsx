import type { Order, Role } from '@vendor-wallet/contract';

export const PickupPlace = (_: { order: Order; role: Role }) => null;
