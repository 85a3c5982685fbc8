export const pitchRow = (page, { addressText }) =>
  page.getByRole('dialog').getByRole('button', { name: addressText });

export const standAt = (page, { lat, lng }, accuracy = 0) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });

/** The phone never finds a position, and never gives up. */
export const loseTheSky = page =>
  page.evaluate(() => void (navigator.geolocation.getCurrentPosition = () => {}));

/** Notes the links that the app would open in a new tab, and opens none. */
export async function recordNewTabs(page, { areBlocked = false } = {}) {
  await page.evaluate(blocked => {
    window.newTabs = [];
    window.open = url => {
      window.newTabs.push(url);
      return blocked ? null : {};
    };
  }, areBlocked);
  return () => page.evaluate(() => window.newTabs);
}
