import { zodResolver } from '@hookform/resolvers/zod';
import type { Merchant } from '@vendor-wallet/contract';
import { useForm } from 'react-hook-form';
import { StallValues, valuesOf } from './values';

const FIELD_NAMES = {
  name: 'business name',
  description: 'description',
  cuisineTags: 'cuisine tags',
  addressText: 'address',
  pin: 'town or location',
  hours: 'opening hours',
};

/** The form of a new business, or of `stall`. It is long, so `fault` names what needs another look. */
export function useStallForm(stall?: Merchant) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(StallValues),
    defaultValues: valuesOf(stall),
  });
  const faulty = Object.entries(FIELD_NAMES)
    .filter(([field]) => field in formState.errors)
    .map(([, name]) => name);
  const fault = faulty.length > 0 ? `Still to fix: ${faulty.join(', ')}.` : undefined;
  return { control, handleSubmit, fault, unsaved: formState.isDirty };
}
