import type { Merchant, Pitch } from '@vendor-wallet/contract';
import { useRef, useState } from 'react';
import { expectMoveTo, useRecentPitches } from '@/shared/queries/pitches';
import { fixOf, useQuickPosition } from '@/shared/queries/position';
import { serverNow } from '@/shared/services/serverClock';
import { useWhen } from '@/shared/utils/useWhen';
import { Sheet } from '@/view/elements';
import { hasMovedLately, nearnessOf } from './nearness';
import { OpeningChoices } from './OpeningChoices';

/** The fields to send with `isOpen`, which are none for the saved place. Null if they backed out. */
type Answer = Partial<Pitch> | null;

/** Finds out where a stall is about to open, and asks if that may not be its saved place. */
export function useOpeningPitch(merchant: Merchant) {
  const left = useRecentPitches();
  const { find, position } = useQuickPosition();
  const [step, setStep] = useState<'finding' | { answer: (answer: Answer) => void } | null>(null);
  const [chosen, setChosen] = useState<Pitch>();
  const isUnderWay = useRef(false);

  async function decide(): Promise<Answer> {
    setStep('finding');
    const found = await find();
    const nearness = nearnessOf(merchant, fixOf(found));
    // A stall that stays put is not asked every day just because its phone will never know.
    const staysPut = found && nearness === 'unknown' && !hasMovedLately(left, serverNow());
    if (nearness === 'near' || staysPut) return {};
    return new Promise(answer => setStep({ answer }));
  }

  async function ask(): Promise<Answer> {
    if (isUnderWay.current) return null;
    isUnderWay.current = true;
    const answer = await decide();
    isUnderWay.current = false;
    setStep(null);
    return answer;
  }

  const answer = step === 'finding' ? undefined : step?.answer;
  // Another phone has opened the stall.
  useWhen(merchant.isOpen && !!answer, () => answer?.(null));

  function choose(pitch?: Pitch) {
    if (pitch) expectMoveTo(pitch);
    setChosen(pitch);
    answer?.(pitch ?? {});
  }

  // If the opening failed, the address that was typed for it is offered again.
  const isUnsaved =
    chosen && ![merchant, ...left].some(pitch => pitch.addressText === chosen.addressText);

  const sheet = (
    <Sheet open={!!answer} onClose={() => answer?.(null)} title="Where are you today?" guardsTaps>
      <OpeningChoices
        saved={merchant}
        recent={isUnsaved ? [chosen, ...left] : left}
        position={position}
        onChoose={choose}
      />
    </Sheet>
  );
  return { ask, isAsking: step !== null, sheet };
}
