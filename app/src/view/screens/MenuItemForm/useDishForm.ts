import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatAmount,
  MenuItemDraft,
  priceRange,
  typedAmount,
  type MenuItem,
} from '@vendor-wallet/contract';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useMoney } from '@/shared/queries/config';
import { draftOfDish } from '@/shared/queries/menu';
import type { PhotoDraft } from '@/shared/queries/useFormSave';

/** The form of a new dish, or of `dish`. It holds the price as typed and gives minor units. */
export function useDishForm(dish?: MenuItem) {
  const { currency } = useMoney();
  return useForm({
    resolver: zodResolver(
      MenuItemDraft.extend({
        priceMinor: typedAmount(priceRange(currency), currency),
        photo: z.custom<PhotoDraft>(),
      }),
    ),
    defaultValues: {
      ...draftOfDish(dish),
      priceMinor: dish ? formatAmount(dish.priceMinor, currency) : '',
    },
  });
}
