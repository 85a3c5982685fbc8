/** Saves the form that sets a merchant up, and later changes their profile. */
import {
  routes,
  type Hours,
  type Merchant,
  type MerchantProfile,
  type Pitch,
} from '@vendor-wallet/contract';
import { useRef } from 'react';
import { api, isRefusal } from '@/shared/services/api';
import { openDaysOf } from '@/shared/utils/hours';
import { setMe, useMe } from './me';
import { cacheMerchantChange } from './ownMerchant';
import { expectMoveTo } from './pitches';
import { useFormSave, type FieldsOf, type PhotoDraft } from './useFormSave';

/** Each field changes as a whole, so an address with its pin is one, and so is each day. */
export interface ProfileDraft extends Omit<MerchantProfile, keyof Pitch | 'hours'>, Hours {
  pitch: Pitch;
  photo: PhotoDraft;
}

type Fields = FieldsOf<ProfileDraft>;

function partsOf({ name, description, cuisineTags, pitch, ...days }: Partial<Fields>) {
  return { details: { name, description, cuisineTags, ...pitch }, days };
}

/** The server replaces the week whole, so the days that changed go on top of its present copy. */
async function weekWith(days: Hours, id: string) {
  if (Object.keys(days).length === 0) return undefined;
  const { hours } = await api(routes.getMerchant, { params: { id } });
  return openDaysOf({ ...hours, ...days });
}

async function updateProfile(id: string, changes: Partial<Fields>) {
  const { details, days } = partsOf(changes);
  const body = { ...details, hours: await weekWith(days, id) };
  if (changes.pitch) expectMoveTo(changes.pitch);
  return api(routes.updateMerchant, { params: { id }, body });
}

async function createProfile(changes: Partial<Fields>, { name, pitch }: Fields) {
  const { details, days } = partsOf(changes);
  const body = { ...details, name, ...pitch, hours: openDaysOf(days) };
  try {
    return await api(routes.createMerchant, { body });
  } catch (error) {
    // An earlier try made the merchant, or another phone did.
    const id = isRefusal(error, 'invalid_state') && (await api(routes.getMe)).merchantId;
    if (!id) throw error;
    return updateProfile(id, changes);
  }
}

const replacePhoto = (id: string, photo?: Blob) =>
  photo
    ? api(routes.setMerchantPhoto, { params: { id }, photo })
    : api(routes.removeMerchantPhoto, { params: { id } });

export function useSaveProfile(opened: Partial<ProfileDraft>, onSaved?: () => void) {
  const me = useMe();
  // Set-up closes once the user has a `merchantId`, so a new one waits here for the photo.
  const merchantId = useRef(me.merchantId);

  function keep(saved: Merchant) {
    merchantId.current = saved.id;
    cacheMerchantChange(saved.id, () => saved);
  }

  return useFormSave<ProfileDraft>({
    opened,
    async saveFields(changes, fields) {
      const id = merchantId.current;
      keep(await (id ? updateProfile(id, changes) : createProfile(changes, fields)));
    },
    async savePhoto(photo) {
      if (merchantId.current) keep(await replacePhoto(merchantId.current, photo));
    },
    onSaved() {
      if (!me.merchantId) setMe({ ...me, merchantId: merchantId.current });
      onSaved?.();
    },
  });
}
