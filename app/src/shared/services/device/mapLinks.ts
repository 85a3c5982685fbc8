import type { Pitch } from '@vendor-wallet/contract';

export interface Destination extends Pitch {
  /** Such a pin says nothing of the street, so the maps app is asked to find the address. */
  isTownCentre: boolean;
}

// Fixed, since a number very near zero is otherwise written with an exponent.
const coordinatesOf = ({ lat, lng }: Destination) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

const targetOf = (place: Destination) =>
  encodeURIComponent(place.isTownCentre ? place.addressText : coordinatesOf(place));

export const appleMapsLink = (place: Destination) =>
  `https://maps.apple.com/?daddr=${targetOf(place)}`;

export const googleMapsLink = (place: Destination) =>
  `https://www.google.com/maps/dir/?api=1&destination=${targetOf(place)}`;

/** Android offers it to whichever maps app the person has. Brackets in `q` enclose a pin's label. */
export function geoLink(place: Destination) {
  const coordinates = coordinatesOf(place);
  const address = encodeURIComponent(place.addressText.replace(/\s*[()]\s*/g, ' ').trim());
  return `geo:${coordinates}?q=${place.isTownCentre ? address : `${coordinates}(${address})`}`;
}
