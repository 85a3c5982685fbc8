import { zodResolver } from '@hookform/resolvers/zod';
import type { Merchant } from '@vendor-wallet/contract';
import { get, useForm } from 'react-hook-form';
import { useSaveProfile } from '@/shared/queries/profile';
import { draftOf, ProfileValues, valuesOf } from './values';

const FIELD_NAMES = {
  name: 'business name',
  description: 'description',
  cuisineTags: 'cuisine tags',
  'pitch.addressText': 'address',
  'pitch.pin': 'town or location',
  hours: 'opening hours',
};

/** Empty for set-up, or filled from `merchant`. It is long, so `fault` names the fields to fix. */
export function useProfileForm(merchant?: Merchant, onSaved?: () => void) {
  const defaultValues = valuesOf(merchant);
  const form = useForm({
    resolver: zodResolver(ProfileValues),
    defaultValues,
  });
  const { control, handleSubmit, formState } = form;
  const saving = useSaveProfile(draftOf(defaultValues), onSaved);
  const faulty = Object.entries(FIELD_NAMES)
    .filter(([field]) => get(formState.errors, field))
    .map(([, name]) => name);
  const fault = faulty.length > 0 ? `Still to fix: ${faulty.join(', ')}.` : undefined;
  return { form, control, handleSubmit, saving, fault, unsaved: formState.isDirty };
}
