import type { OrderSectionProps } from '@/view/features/OrderSection';

export const NoShowSection = (_: OrderSectionProps) => null;
