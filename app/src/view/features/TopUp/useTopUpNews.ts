import type { TopUp } from '@vendor-wallet/contract';
import { useEffect, useEffectEvent } from 'react';
import { useMoney } from '@/shared/queries/config';
import { useMe } from '@/shared/queries/me';
import { useMerchantZone } from '@/shared/queries/ownMerchant';
import { store, useAppSelector } from '@/shared/redux/store';
import { noteOn, topUpNoted } from '@/shared/redux/topUpNews';
import { useIsInFront } from '@/shared/services/connectivity';
import { serverNow } from '@/shared/services/serverClock';
import { daysFromToday, formatDayMidSentence } from '@/shared/utils/time';
import { showToast } from '@/view/elements';
import { stageOf } from './stages';
import { describeTopUp } from './wording';

/**
 * Tells how each top-up that this device has seen pending has ended, and of a charge that goes back
 * to the card. News waits while the app is out of sight or `isHeld`, and is told once.
 */
export function useTopUpNews(topUps: TopUp[] | undefined, isHeld: boolean) {
  const { role } = useMe();
  const zone = useMerchantZone();
  const { format } = useMoney();
  // A top-up whose reply was lost may be noted only after the list has shown how it ended.
  const newestNotedId = useAppSelector(({ topUpNews }) => topUpNews.at(-1)?.id);
  const canTell = useIsInFront() && !isHeld;

  function newsOf(topUp: TopUp) {
    const { title, status } = describeTopUp(topUp, format);
    if (topUp.status === 'failed') return `${title}. ${status}.`;
    if (role !== 'merchant') return title;
    // Told days later, it must not read as if it had paid what is owed now.
    const paid = `${format(topUp.amountMinor)} paid towards your fees`;
    const isOfToday = daysFromToday(topUp.createdAt, serverNow(), zone) === 0;
    return isOfToday ? paid : `${paid} ${formatDayMidSentence(topUp.createdAt, serverNow(), zone)}`;
  }

  const review = useEffectEvent((topUp: TopUp) => {
    const { id } = topUp;
    const note = noteOn(store.getState().topUpNews, id);
    const stage = stageOf(topUp);
    if (topUp.status === 'pending') {
      if (!note) store.dispatch(topUpNoted({ id }));
    } else if (stage === 'abandoned' && note?.dismissed === 'expiry') {
      // It was put away as bound to expire, so that it has is no news.
      store.dispatch(topUpNoted({ id, told: stage, dismissed: stage }));
    } else if (canTell && note && note.told !== stage) {
      store.dispatch(topUpNoted({ id, told: stage }));
      if (note.dismissed !== stage) showToast(newsOf(topUp));
    }
  });

  useEffect(() => topUps?.forEach(topUp => review(topUp)), [topUps, canTell, newestNotedId]);
}

/** An outcome that is on the screen needs no toast, now or later. */
export function useShownAsNews(topUp: TopUp | undefined) {
  useEffect(() => {
    if (!topUp || topUp.status === 'pending') return;
    store.dispatch(topUpNoted({ id: topUp.id, told: stageOf(topUp) }));
  }, [topUp]);
}
