import type { OrderSectionProps } from '@/view/features/OrderSection';

export const RefundSection = (_: OrderSectionProps) => null;
