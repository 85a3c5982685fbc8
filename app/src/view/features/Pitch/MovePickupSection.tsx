import type { OrderSectionProps } from '@/view/features/OrderSection';

export const MovePickupSection = (_: OrderSectionProps) => null;
