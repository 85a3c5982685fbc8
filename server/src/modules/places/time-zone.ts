import lookUpZone from '@photostructure/tz-lookup';

/** The IANA time zone at a position. */
export const timeZoneAt = ({ lat, lng }: { lat: number; lng: number }): string =>
  lookUpZone(lat, lng);
