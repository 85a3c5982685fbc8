import { DESCRIPTION_MAX_LENGTH } from '@vendor-wallet/contract';
import DishIcon from 'lucide-static/icons/utensils.svg';
import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { useMoney } from '@/shared/queries/config';
import { Card, FormField, IconRow, RowGroup, Toggle } from '@/view/elements';
import { PhotoField } from '@/view/features/PhotoField';
import type { useDishForm } from './useDishForm';

interface Props extends Pick<ComponentProps<typeof PhotoField>, 'saving'> {
  control: ReturnType<typeof useDishForm>['control'];
}

export function DishFields({ control, saving }: Props) {
  const { currency } = useMoney();
  const available = useController({ control, name: 'available' }).field;
  const photo = useController({ control, name: 'photo' }).field;
  return (
    <>
      <Card>
        <FormField control={control} name="name" label="Dish name" />
        <FormField
          control={control}
          name="priceMinor"
          label="Price"
          prefix={currency.symbol}
          inputMode={currency.minorDigits > 0 ? 'decimal' : 'numeric'}
        />
        <FormField
          control={control}
          name="description"
          label="Description"
          placeholder="What’s in it? Name any allergens."
          multiline
          countTo={DESCRIPTION_MAX_LENGTH}
        />
      </Card>
      <RowGroup>
        <IconRow
          icon={DishIcon}
          tone={available.value ? 'success' : 'neutral'}
          title="Available"
          detail={available.value ? 'Customers can order it' : 'Shown as sold out'}
          trailing={
            <Toggle label="Available" value={available.value} onChange={available.onChange} />
          }
        />
      </RowGroup>
      <PhotoField value={photo.value} onChange={photo.onChange} saving={saving} />
    </>
  );
}
