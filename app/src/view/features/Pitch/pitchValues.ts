/** An address and its pin as a form holds them, and the rule that they do not part unnoticed. */
import { metersBetween, Pitch, pitchOf, type Point } from '@vendor-wallet/contract';
import { z } from 'zod';
import type { Fix } from '@/shared/services/device/currentPosition';
import { ELSEWHERE_METERS } from './nearness';

export type Pin = Point &
  ({ source: 'saved' } | { source: 'town'; town: string } | ({ source: 'device' } & Fix));

const Fields = z.object({
  addressText: Pitch.shape.addressText,
  pin: z.custom<Pin | null>(),
  /** The last address and pin that were saved together, or said to belong together. */
  paired: z.custom<Pitch | null>(),
});
export type PitchValues = z.input<typeof Fields>;

const tidied = (address: string) => Pitch.shape.addressText.safeParse(address).data;

/** Which half still describes the old place while the other has changed, if either does. */
export function halfLeftBehind({ addressText, pin, paired }: PitchValues) {
  if (!pin || !paired || pin.source === 'town') return null;
  const isSameAddress = tidied(addressText) === tidied(paired.addressText);
  if (pin.source === 'saved') return isSameAddress ? null : 'pin';
  return isSameAddress && metersBetween(pin, paired) > ELSEWHERE_METERS ? 'address' : null;
}

export const PitchValues = Fields.superRefine((values, context) => {
  const refuse = (field: string, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });
  const behind = halfLeftBehind(values);
  if (!values.pin) refuse('pin', 'Use your current location, or choose the town of your address.');
  if (behind === 'pin') refuse('pin', 'Move the pin, or say that it is the same spot.');
  if (behind === 'address') {
    refuse('addressText', 'Type the new address, or say that this one is still right.');
  }
}).transform(({ addressText, pin }) => (pin ? pitchOf({ ...pin, addressText }) : z.NEVER));

export const pitchValuesOf = (saved?: Pitch): PitchValues => ({
  addressText: saved?.addressText ?? '',
  pin: saved ? { source: 'saved', lat: saved.lat, lng: saved.lng } : null,
  paired: saved ? pitchOf(saved) : null,
});
