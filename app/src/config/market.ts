import { DEFAULT_MARKET_NAME, PRIVACY_PATH, type Market } from '@vendor-wallet/contract';
import { serverUrl } from './serverUrl';

/** Stands in until the server has said who runs it. Its support address is empty. */
export const UNKNOWN_MARKET: Market = {
  name: DEFAULT_MARKET_NAME,
  supportEmail: '',
  privacyUrl: serverUrl + PRIVACY_PATH,
  termsUrl: null,
};
