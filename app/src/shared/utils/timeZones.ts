/** Hermes knows only the zones of the phone's system, and throws on any other. */

/** Zones that were renamed or split off, each with an older one whose clocks show the same. */
const OLDER_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Argentina/Rio_Gallegos',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'America/Argentina/Rio_Gallegos',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

function isKnown(timeZone: string | undefined) {
  try {
    return !!timeZone && !!new Intl.DateTimeFormat(undefined, { timeZone });
  } catch {
    return false;
  }
}

/** The zone under a name that this device knows. With none, the device's own is the best guess. */
export const knownZoneFor = (timeZone: string | undefined) =>
  timeZone && [timeZone, OLDER_ZONES[timeZone]].find(isKnown);
