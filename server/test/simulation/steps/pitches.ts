/** Two wordings of one spot, another spot, and the first address with its pin somewhere else. */
export const PITCHES = [
  { addressText: 'Market Square', spot: 0 },
  { addressText: 'Market Square, by the fountain', spot: 0 },
  { addressText: 'Station Road', spot: 1 },
  { addressText: 'Market Square', spot: 2 },
];

/** Spots lie some 500 metres apart, and so in their town's time zone. */
export const pitchIn = ({ lat, lng }, { addressText, spot }) => ({
  addressText,
  lat: lat - spot * 0.005,
  lng,
});
