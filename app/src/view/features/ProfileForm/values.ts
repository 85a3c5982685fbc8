/** The form's values: how they are made from a merchant, and checked into a draft to save. */
import { MerchantProfile, type Merchant } from '@vendor-wallet/contract';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { ProfileDraft } from '@/shared/queries/profile';
import type { PhotoDraft } from '@/shared/queries/useFormSave';
import { everyDayOf } from '@/shared/utils/hours';
import { PitchValues, pitchValuesOf } from '@/view/features/Pitch';

/** Splits at any script's comma, and keeps the first spelling of a repeated tag. */
function tagsOf(typed: string) {
  const tags = typed.split(/[,;，、،]/).map(tag => tag.trim());
  const folded = tags.map(tag => tag.toLowerCase());
  return tags.filter((tag, index) => tag && folded.indexOf(tag.toLowerCase()) === index);
}

// Piped into the list's own rule, a fault would belong to one tag, which has no field to show it.
const TypedTags = z.string().transform((typed, context) => {
  const { data, error } = MerchantProfile.shape.cuisineTags.safeParse(tagsOf(typed));
  for (const { path, message } of error?.issues ?? []) {
    context.addIssue(path.length > 0 ? `${message} Put commas between tags.` : message);
  }
  return data ?? z.NEVER;
});

export const ProfileValues = MerchantProfile.omit({ addressText: true, lat: true, lng: true })
  .extend({ cuisineTags: TypedTags, photo: z.custom<PhotoDraft>(), pitch: PitchValues })
  .transform(({ hours, ...rest }): ProfileDraft => ({ ...rest, ...everyDayOf(hours) }));
export type ProfileValues = z.input<typeof ProfileValues>;

export type ProfileControl = Control<ProfileValues, unknown, ProfileDraft>;

export const valuesOf = (merchant?: Merchant): ProfileValues => ({
  name: merchant?.name ?? '',
  description: merchant?.description ?? '',
  cuisineTags: merchant?.cuisineTags.join(', ') ?? '',
  pitch: pitchValuesOf(merchant),
  hours: merchant?.hours ?? {},
  photo: { url: merchant?.photoUrl ?? null },
});

/** The draft that values would make if they were left alone. They need not be valid. */
export const draftOf = ({
  pitch,
  hours,
  cuisineTags,
  ...rest
}: ProfileValues): Partial<ProfileDraft> => ({
  ...rest,
  ...everyDayOf(hours),
  cuisineTags: tagsOf(cuisineTags),
  pitch: PitchValues.safeParse(pitch).data,
});
