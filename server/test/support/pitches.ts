import { routes } from '@vendor-wallet/contract';

/** Two exact pins, 42 km apart. */
export const PARK = { addressText: 'Zilker Park, Austin', lat: 30.2669624, lng: -97.7728541 };
export const BREWERY = {
  addressText: '12 Mill St, Georgetown, TX',
  lat: 30.6362117,
  lng: -97.6771893,
};

export const moveStall = (merchant, body) =>
  merchant.call(routes.updateMerchant, { params: { id: merchant.profile.id }, body });
