import type { Place } from '@vendor-wallet/contract';
import LocateIcon from 'lucide-static/icons/locate-fixed.svg';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import { useController } from 'react-hook-form';
import { useExactPosition } from '@/shared/queries/position';
import { Banner, Button, Card, FieldError, Text, TextField } from '@/view/elements';
import { TownChoices, townLabel } from '@/view/features/Town';
import type { Pin, ProfileControl } from './values';

const POSITION_FAULTS = {
  found: undefined,
  denied: 'Location is off for this app. Allow it in settings, or type an address with its town.',
  timed_out: 'Finding you took too long. Try again outdoors, or type an address with its town.',
  unavailable: 'This device can’t tell where it is. Type an address with its town.',
};

/** The address that customers read, and the pin that search measures from. */
export function LocationFields({ control }: { control: ProfileControl }) {
  const address = useController({ control, name: 'addressText' });
  const { field, fieldState } = useController({ control, name: 'pin' });
  const pin = field.value;
  const setPin: (pin: Pin | null) => void = field.onChange;
  const mayHaveMoved = pin?.source === 'saved' && address.fieldState.isDirty;

  const locating = useExactPosition(point => setPin({ source: 'device', ...point }));

  function changeAddress(text: string) {
    address.field.onChange(text);
    if (pin?.source === 'town') setPin(null);
  }

  function pickTown(town: Place) {
    locating.reset();
    setPin({ source: 'town', town: townLabel(town), lat: town.lat, lng: town.lng });
  }

  return (
    <Card>
      <TextField
        ref={address.field.ref}
        label="Address"
        placeholder="Street or landmark, and town"
        hint={`Customers see this as you type it.${pin ? '' : ' Then choose its town.'}`}
        autoComplete="street-address"
        value={address.field.value}
        onChangeText={changeAddress}
        error={address.fieldState.error?.message}
      />
      {mayHaveMoved && (
        <Banner
          tone="warning"
          title="Your pin has not moved"
          message="If the stall has, choose its town or use your current location."
        />
      )}
      {!pin || mayHaveMoved ? (
        <TownChoices text={address.field.value} onPick={pickTown} />
      ) : (
        <Banner tone="success" icon={PinIcon} title={describePin(pin)} />
      )}
      <Button
        label="Use current location"
        variant="outlined"
        icon={LocateIcon}
        busy={locating.isPending}
        onPress={locating.mutate}
      />
      {pin?.source === 'device' && (
        <Button label="Pin by address instead" variant="text" onPress={() => setPin(null)} />
      )}
      <FieldError
        message={POSITION_FAULTS[locating.data?.status ?? 'found'] ?? fieldState.error?.message}
      />
      {pin?.source !== 'device' && (
        <Text variant="caption" color="muted">
          An address puts your pin in the middle of its town. Standing at the stall and using your
          current location is more exact.
        </Text>
      )}
    </Card>
  );
}

function describePin(pin: Pin) {
  if (pin.source === 'town') return `Pinned to ${pin.town}`;
  return pin.source === 'device' ? 'Pinned where you are standing' : 'Your pin is set';
}
