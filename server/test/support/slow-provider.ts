/**
 * Runs `act`, and holds the next call that reaches `market.provider`. The test can then let it
 * `answer`, or make it `fail`.
 */
export async function holdAtProvider({ provider }, act) {
  const held = new Promise(arrived => {
    provider.beforeCall = () =>
      new Promise((answer, reject) => {
        provider.beforeCall = null;
        arrived({ answer, fail: () => reject(new Error('The provider is down.')) });
      });
  });
  await act();
  return held;
}
