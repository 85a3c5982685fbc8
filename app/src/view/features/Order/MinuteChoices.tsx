import type { PropsWithChildren } from 'react';
import { useOnline } from '@/shared/services/connectivity';
import { Choices, SheetSection } from '@/view/elements';

interface Props extends PropsWithChildren {
  title: string;
  choices: readonly number[];
  labelOf: (minutes: number) => string;
  disabled: boolean;
  onChoose: (minutes: number) => void;
}

/** A section of lengths of time, under whatever it has to say. */
export function MinuteChoices({ title, choices, labelOf, disabled, onChoose, children }: Props) {
  const online = useOnline();
  return (
    <SheetSection title={title}>
      {children}
      <Choices
        choices={choices.map(minutes => ({
          label: labelOf(minutes),
          disabled: disabled || !online,
          onPress: () => onChoose(minutes),
        }))}
      />
    </SheetSection>
  );
}
