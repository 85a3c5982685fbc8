import { zodResolver } from '@hookform/resolvers/zod';
import type { Pitch } from '@vendor-wallet/contract';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import type { Fix } from '@/shared/services/device/currentPosition';
import { Button, type Action } from '@/view/elements';
import { isRough } from './nearness';
import { PitchFields } from './PitchFields';
import { PitchValues } from './pitchValues';

const Values = z.object({ pitch: PitchValues });

interface Props extends Pick<Action, 'label' | 'disabled' | 'busy'> {
  fix: Fix | null;
  addressText?: string;
  onSubmit: (pitch: Pitch) => void;
}

/** Asks for the address of where the phone is. */
export function NewPitchForm({ fix, addressText = '', onSubmit, ...action }: Props) {
  const pin = fix && !isRough(fix) ? ({ ...fix, source: 'device' } as const) : null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(Values),
    defaultValues: { pitch: { addressText, pin, paired: null } },
  });
  const { field, formState } = useController({ control, name: 'pitch' });
  return (
    <>
      <PitchFields field={field} errors={formState.errors.pitch} isForHere />
      <Button {...action} size="large" onPress={handleSubmit(({ pitch }) => onSubmit(pitch))} />
    </>
  );
}
