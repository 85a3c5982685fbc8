/** The form's values: how they are made from a merchant, and checked into a draft to save. */
import { MerchantProfile, type Merchant } from '@vendor-wallet/contract';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { PhotoDraft, ProfileDraft } from '@/shared/queries/ownMerchant';

export type Pin = { lat: number; lng: number } & (
  { source: 'saved' | 'device' } | { source: 'town'; town: string }
);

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

export const ProfileValues = MerchantProfile.omit({ lat: true, lng: true })
  .extend({
    cuisineTags: TypedTags,
    photo: z.custom<PhotoDraft>(),
    pin: z
      .custom<Pin | null>()
      .refine(
        pin => pin !== null,
        'Use your current location, or choose the town of your address.',
      ),
  })
  .transform(({ pin: { lat, lng }, ...rest }): ProfileDraft => ({ ...rest, lat, lng }));
export type ProfileValues = z.input<typeof ProfileValues>;

export type ProfileControl = Control<ProfileValues, unknown, ProfileDraft>;

export const valuesOf = (merchant?: Merchant): ProfileValues => ({
  name: merchant?.name ?? '',
  description: merchant?.description ?? '',
  cuisineTags: merchant?.cuisineTags.join(', ') ?? '',
  addressText: merchant?.addressText ?? '',
  pin: merchant ? { source: 'saved', lat: merchant.lat, lng: merchant.lng } : null,
  hours: merchant?.hours ?? {},
  photo: { url: merchant?.photoUrl ?? null },
});
