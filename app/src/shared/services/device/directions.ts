import { Platform } from 'react-native';
import { appleMapsLink, geoLink, type Destination } from './mapLinks';
import { openInAnotherApp } from './pageLinks';

/** Hands a place to the phone's own maps app, and gives whether one took it. */
export const openDirections = (place: Destination): Promise<boolean> =>
  openInAnotherApp(Platform.OS === 'ios' ? appleMapsLink(place) : geoLink(place));
