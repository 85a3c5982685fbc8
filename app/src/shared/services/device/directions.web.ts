import type * as Phone from './directions';
import { appleMapsLink, googleMapsLink } from './mapLinks';

/** A browser cannot tell whether `geo:` has an app. These open the app, or else its web page. */
export const openDirections: typeof Phone.openDirections = async place => {
  const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent);
  // With `noopener`, a tab that was blocked could not be told from one that opened.
  const tab = window.open(isApple ? appleMapsLink(place) : googleMapsLink(place), '_blank');
  if (tab) tab.opener = null;
  return tab !== null;
};
