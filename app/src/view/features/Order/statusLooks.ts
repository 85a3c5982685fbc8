import type { OrderStatus } from '@vendor-wallet/contract';
import type { Tone } from '@/view/assets/styles';

export const STATUS_LOOKS: Record<OrderStatus, { label: string; tone: Tone }> = {
  placed: { label: 'Placed', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'info' },
  ready: { label: 'Ready', tone: 'success' },
  collected: { label: 'Collected', tone: 'neutral' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'danger' },
};
