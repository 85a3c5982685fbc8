import type { Order, Role } from '@vendor-wallet/contract';
import { useMoney } from '@/shared/queries/config';
import { Banner } from '@/view/elements';
import { describeRequest } from './wording';

export function RequestBanner({ order, role }: { order: Order; role: Role }) {
  const described = describeRequest(order, role, useMoney().currency);
  return described && <Banner {...described} />;
}
