import { metersBetween, pitchOf, type Pitch, type Place } from '@vendor-wallet/contract';
import LocateIcon from 'lucide-static/icons/locate-fixed.svg';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import { useEffect, useEffectEvent } from 'react';
import type { ControllerRenderProps, FieldErrors } from 'react-hook-form';
import { usePlaces } from '@/shared/queries/places';
import { fixOf, useExactPosition } from '@/shared/queries/position';
import { formatDistance } from '@/shared/utils/distance';
import { useThrottled } from '@/shared/utils/useThrottled';
import { useWhen } from '@/shared/utils/useWhen';
import { Banner, Button, FieldError, Text, TextField } from '@/view/elements';
import { TownChoices, townLabel } from '@/view/features/Town';
import { isRough, TOWN_REACH_METERS } from './nearness';
import { halfLeftBehind, type Pin, type PitchValues } from './pitchValues';

const POSITION_FAULTS = {
  found: undefined,
  denied: 'Location is off for this app. Allow it in settings, or type an address with its town.',
  timed_out: 'Finding you took too long. Try again outdoors, or type an address with its town.',
  unavailable: 'This device can’t tell where it is. Type an address with its town.',
};

interface Props {
  field: Pick<ControllerRenderProps<{ pitch: PitchValues }, 'pitch'>, 'value' | 'onChange' | 'ref'>;
  errors?: Pick<FieldErrors<PitchValues>, 'addressText' | 'pin'>;
  /** Starts at the address, and looks for the device at once. */
  isForHere?: boolean;
}

/** The address that customers read, and the pin that search and directions go by. */
export function PitchFields({ field: { ref, value, onChange }, errors, isForHere }: Props) {
  const { addressText, pin, paired } = value;
  const change = (changes: Partial<PitchValues>) => onChange({ ...value, ...changes });
  const behind = halfLeftBehind(value);
  const pair = () => change({ paired: pin && pitchOf({ ...pin, addressText }) });

  const locating = useExactPosition();
  const fix = fixOf(locating.data);
  // The address may be typed while the fix is awaited, so the pin joins the latest values.
  const takeFix = useEffectEvent(() => fix && change({ pin: { ...fix, source: 'device' } }));
  useEffect(() => void takeFix(), [fix]);
  useWhen(!!isForHere, () => pin ?? locating.mutate());

  function pickTown(town: Place) {
    locating.reset();
    change({ pin: { source: 'town', town: townLabel(town), lat: town.lat, lng: town.lng } });
  }

  return (
    <>
      <TextField
        ref={ref}
        label="Address"
        placeholder="Street or landmark, and town"
        hint={`Customers see this as you type it.${pin ? '' : ' Then choose its town.'}`}
        autoComplete="street-address"
        autoFocus={isForHere}
        value={addressText}
        onChangeText={text =>
          change({ addressText: text, pin: pin?.source === 'town' ? null : pin })
        }
        error={errors?.addressText?.message}
      />
      {behind === 'pin' && (
        <Banner
          tone="warning"
          title="Your pin has not moved"
          message="If the stall has, choose its town or use your current location."
          action={{ label: 'It’s the same spot', variant: 'outlined', onPress: pair }}
        />
      )}
      {behind === 'address' && pin && paired && (
        <Banner
          tone="warning"
          title={`Your pin has moved ${formatDistance(metersBetween(pin, paired))}`}
          message="Customers would still read the old address. Type the one for this spot."
          action={{ label: 'The address is still right', variant: 'outlined', onPress: pair }}
        />
      )}
      {(!pin || behind === 'pin') && <TownChoices text={addressText} onPick={pickTown} />}
      {pin && !behind && <PinBanner pin={pin} />}
      {pin?.source === 'device' && !behind && !!addressText.trim() && (
        <OtherTownWarning {...pin} addressText={addressText.trim()} />
      )}
      <Button
        label="Use current location"
        variant="outlined"
        icon={LocateIcon}
        busy={locating.isPending}
        onPress={locating.mutate}
      />
      {pin?.source === 'device' && (
        <Button
          label="Pin by address instead"
          variant="text"
          onPress={() => change({ pin: null })}
        />
      )}
      <FieldError
        message={POSITION_FAULTS[locating.data?.status ?? 'found'] ?? errors?.pin?.message}
      />
      {pin?.source !== 'device' && (
        <Text variant="caption" color="muted">
          An address puts your pin in the middle of its town. Standing at the stall and using your
          current location is more exact.
        </Text>
      )}
    </>
  );
}

function PinBanner({ pin }: { pin: Pin }) {
  if (pin.source === 'device' && isRough(pin)) {
    return (
      <Banner
        tone="warning"
        title={`Pin may be ${formatDistance(pin.accuracyMeters)} off`}
        message="Directions lead to the pin. Allow precise location, or try again outdoors."
      />
    );
  }
  return <Banner tone="success" icon={PinIcon} title={describePin(pin)} />;
}

function describePin(pin: Pin) {
  if (pin.source === 'town') return `Pinned to ${pin.town}`;
  return pin.source === 'device' ? 'Pinned where you are standing' : 'Your pin is set';
}

/** Only a warning, since a landmark can share its name with a far town. */
function OtherTownWarning(pitch: Pitch) {
  const { data, isPlaceholderData } = usePlaces(useThrottled(pitch.addressText));
  const [likeliest] = data?.items ?? [];
  const hasNearTown = data?.items.some(town => metersBetween(town, pitch) <= TOWN_REACH_METERS);
  if (!likeliest || hasNearTown || isPlaceholderData) return null;
  const distance = formatDistance(metersBetween(likeliest, pitch));
  return (
    <Banner
      tone="warning"
      message={`This address reads as ${townLabel(likeliest)}, ${distance} from the pin. Check that it names the town you are in.`}
    />
  );
}
