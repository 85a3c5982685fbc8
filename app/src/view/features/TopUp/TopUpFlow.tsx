import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { useGatewayChecks } from '@/shared/queries/topUps';
import { useLatestTopUps, usePolling } from '@/shared/queries/wallet';
import { useAppSelector } from '@/shared/redux/store';
import { useTopUpNews } from './useTopUpNews';
import { useWayBack } from './useWayBack';

const HoldNews = createContext<(isHeld: boolean) => void>(() => {});

/** The parts of paying by card that run whichever of a member's screens is open. */
export function TopUpFlow({ children }: PropsWithChildren) {
  const topUps = useLatestTopUps().data;
  const [isInSheet, holdNews] = useState(false);
  const isAtCheckout = useAppSelector(({ checkout }) => checkout.phase !== 'over');
  usePolling(topUps);
  useGatewayChecks(topUps ?? []);
  useTopUpNews(topUps, isInSheet || isAtCheckout);
  useWayBack();
  return <HoldNews value={holdNews}>{children}</HoldNews>;
}

/** Keeps toasts about top-ups back, for a sheet that will show the outcome itself. */
export function useHeldNews(isHeld: boolean) {
  const holdNews = useContext(HoldNews);
  useLayoutEffect(() => {
    if (!isHeld) return;
    holdNews(true);
    return () => holdNews(false);
  }, [isHeld, holdNews]);
}
