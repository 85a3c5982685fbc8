/** What poor signal and a hasty thumb do to the app. */
import { button } from './browser.ts';

/** Two taps in one frame, before the button can turn busy. */
export async function doubleTap(scope, name) {
  await button(scope, name).click({ trial: true });
  await button(scope, name).evaluate(element => {
    element.click();
    element.click();
  });
}

/** The list that each such request joins from now on. */
export function recordRequests(page, method, pattern) {
  const requests = [];
  page.on('request', request => {
    if (request.method() === method && pattern.test(request.url())) requests.push(request);
  });
  return requests;
}

/** Lets the app take in a reply and draw whatever follows from it. */
const letDraw = page =>
  page.evaluate(async () => {
    await fetch('/health');
    await new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  });

/**
 * Runs `act`, and holds back the server's reply to the next such request. The test can then
 * `deliver` or `lose` it.
 */
export async function holdReply(page, method, pattern, act) {
  let hold;
  const held = new Promise(resolve => (hold = resolve));
  await page.route(pattern, route => {
    if (!hold || route.request().method() !== method) return route.fallback();
    hold(route.fetch().then(response => ({ route, response })));
    hold = undefined;
  });
  await act();
  const { route, response } = await held;
  return {
    deliver: () => route.fulfill({ response }).then(() => letDraw(page)),
    lose: () => route.abort().then(() => letDraw(page)),
  };
}

/** A route's handler, for a refusal that the server gives only under load. */
export const refuseWith = problem => route =>
  route.fulfill({
    status: problem.status,
    headers: { 'server-time': new Date().toISOString() },
    json: { title: 'Refused', detail: 'Refused', ...problem },
  });

/** For `addInitScript`: does to `localStorage` or `sessionStorage` what blocking cookies does. */
export const blockStorage = name =>
  Object.defineProperty(window, name, {
    get() {
      throw new DOMException('Access is denied.', 'SecurityError');
    },
  });
