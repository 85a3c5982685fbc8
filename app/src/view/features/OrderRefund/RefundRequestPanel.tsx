import type { Order, Role } from '@vendor-wallet/contract';

export const RefundRequestPanel = (_: { order: Order; role: Role }) => null;
