import type { OrderSectionProps } from '@/view/features/OrderSection';

export const TakeOffSection = (_: OrderSectionProps) => null;
