import { metersBetween, type Pitch } from '@vendor-wallet/contract';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import type { Fix } from '@/shared/services/device/currentPosition';
import { formatDistance } from '@/shared/utils/distance';
import { IconRow } from '@/view/elements';
import { nearnessOf } from './nearness';

interface Props {
  pitch: Pitch;
  /** What the place is to the merchant, such as "Saved place". */
  note: string;
  fix: Fix | null;
  disabled: boolean;
  onPress: () => void;
}

/** A place that the stall can go to in one tap. */
export function PitchRow({ pitch, note, fix, ...row }: Props) {
  const nearness = nearnessOf(pitch, fix);
  const distance = {
    near: 'You are here',
    far: fix && `${formatDistance(metersBetween(pitch, fix))} away`,
    unknown: null,
  }[nearness];
  return (
    <IconRow
      {...row}
      icon={PinIcon}
      tone={nearness === 'near' ? 'success' : 'neutral'}
      title={pitch.addressText}
      detail={distance ? `${note} · ${distance}` : note}
    />
  );
}
