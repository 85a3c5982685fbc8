import { useQuery } from '@tanstack/react-query';
import {
  currencyOf,
  formatMoney,
  parseMoney,
  routes,
  type Config,
  type Market,
} from '@vendor-wallet/contract';
import { createContext, useContext, useMemo } from 'react';
import { UNKNOWN_MARKET } from '@/config/market';
import { api } from '@/shared/services/api';
import { CONFIG_KEY } from './client';

/** Enable it once the tokens have been read, so that it is sent with them. */
export const useConfigQuery = (enabled: boolean) =>
  useQuery({ queryKey: [CONFIG_KEY], queryFn: () => api(routes.getConfig), enabled });

/** Fetched once at the root, so that a price in a long list costs no subscription of its own. */
export const ServerConfig = createContext<Config | undefined>(undefined);

export const useIsSandbox = () => useContext(ServerConfig)?.mode === 'sandbox';

/** For a member's screens, which open only once the config is known. */
export function useConfig(): Config {
  const config = useContext(ServerConfig);
  if (!config) throw new Error('useConfig was called outside a member’s screens.');
  return config;
}

export function useMoney() {
  const config = useConfig();
  return useMemo(() => {
    const currency = currencyOf(config);
    return {
      currency,
      format: (amountMinor: number, options?: { signed?: boolean }) =>
        formatMoney(amountMinor, currency, options),
      parse: (typed: string) => parseMoney(typed, currency),
    };
  }, [config]);
}

/** Also for screens that open before the config is known. */
export const useMarket = (): Market => useContext(ServerConfig)?.market ?? UNKNOWN_MARKET;
