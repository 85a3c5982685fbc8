import { zodResolver } from '@hookform/resolvers/zod';
import { topUpRange, typedAmount } from '@vendor-wallet/contract';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useMoney } from '@/shared/queries/config';

export function useAmountForm() {
  const { currency } = useMoney();
  return useForm({
    resolver: zodResolver(z.object({ amount: typedAmount(topUpRange(currency), currency) })),
    defaultValues: { amount: '' },
  });
}

export type AmountForm = ReturnType<typeof useAmountForm>;
