/** `130 m`, `2.4 km` or `43 km`: no finer than a phone knows where it is. */
export function formatDistance(meters: number) {
  const roundMeters = Math.max(10, Math.round(meters / 10) * 10);
  if (roundMeters < 1000) return `${roundMeters} m`;
  return `${(meters / 1000).toFixed(meters < 9950 ? 1 : 0)} km`;
}
