import { routes } from '@vendor-wallet/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { AUSTIN, sharedMarket } from '../server/test/support/market.ts';
import { openApp, openTab, signUp, tap } from './support/browser.ts';

const EMPTY = 'No vendors open in this area — widen the radius.';
const PARIS_TEXAS = { lat: 33.66, lng: -95.56 };
const LOCKHART = { lat: 29.885, lng: -97.67 };

const search = (page, text) => page.getByRole('searchbox').fill(text);
const choose = (page, name) => page.getByRole('button', { name }).click();
const isSearch = url => url.pathname === '/merchants';
const moveTo = (page, { lat, lng }) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng });

/** The app itself still loads, as it does on a phone. */
const loseServer = page =>
  page.route('**', route =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );

describe('a new market', () => {
  const market = sharedMarket();

  test('acceptance 1: a new consumer sees that no vendors are open', async () => {
    const page = await openApp(market);
    await signUp(page, { email: 'new@example.com', role: 'Consumer', name: 'New Customer' });
    await expect(page).toShow(EMPTY);
  });
});

describe('a market with vendors', () => {
  // This names the demo's place. Only the `serve` command adds its merchants.
  const market = sharedMarket({ env: { DEMO_DATA: 'on' } });
  const open = async options => openApp(market, { as: await market.consumer(), ...options });

  beforeAll(async () => {
    const menu = ['Jalapeño', '100% Juice'].map(name => ({ name, priceMinor: 300 }));
    await market.merchant({ name: 'Far Smokehouse', ...LOCKHART, menu: [] });
    await market.merchant({ name: 'Green Cart', cuisineTags: ['Vegan'], lat: 30.3, menu });
    await market.merchant({ name: 'Corner Truck' });
    await market.merchant({ name: 'Tower Crêpes', ...PARIS_TEXAS });
  });

  test('acceptance 11: with location denied, typing a town lists vendors near it', async () => {
    const page = await open({ position: null });
    await expect(page).toShow('Location is switched off for this app. Type a town');
    await page.getByRole('textbox', { name: 'Town' }).fill('paris');
    await expect(page).toShow(/, France$/);
    await choose(page, 'Paris Texas, United States');
    await expect(page).toShow('Tower Crêpes');
    await expect(page).toShow('1 vendor open');

    await page.reload();
    await expect(page).toShow('Paris, Texas');
    await expect(page).toShow('Tower Crêpes');

    await page.context().grantPermissions(['geolocation']);
    await moveTo(page, AUSTIN);
    await choose(page, 'Change location');
    await tap(page, 'Use my current location');
    await expect(page).toShow('Corner Truck');
  });

  test('a plural that finds nothing offers its singular', async () => {
    const page = await open();
    await search(page, 'juices');
    await tap(page, 'Try “juice”');
    await expect(page).toShow('100% Juice');
  });

  test('a position that times out asks for a town, and going back leaves the offer', async () => {
    const page = await open({ position: null });
    await expect(page).toShow('Where are you?');
    await page.addInitScript(
      'navigator.geolocation.getCurrentPosition = (_, fail) => fail({ code: 3, TIMEOUT: 3 })',
    );
    await page.reload();
    await expect(page).toShow('Finding your location took too long. Type a town');
    await tap(page, 'Back');
    await tap(page, 'Choose a town');
    await expect(page).toShow('Where are you?');
  });

  test('text finds dishes and tags whatever the case and accents, and is literal', async () => {
    const page = await open();
    await expect(page).toShow('3.7 km · Vegan');
    for (const [typed, shown] of [
      ['jalapeno', 'Serves Jalapeño'],
      ['TACOS ', 'Serves Tacos'],
      ['100%', 'Serves 100% Juice'],
      ['_', 'Nothing within 10 km matches “_”.'],
      ['vegan', '1 vendor open'],
    ]) {
      await search(page, typed);
      await expect(page).toShow(shown);
    }
    await tap(page, 'Clear search');
    await expect(page).toShow('2 vendors open');
    await search(page, 'sushi');
    await tap(page, 'Show all vendors');
    await expect(page).toShow('2 vendors open');
  });

  test('a slow earlier answer never replaces a later one', async () => {
    const page = await open();
    const held = [];
    await page.route(
      url => url.searchParams.get('q') === 'tacos',
      async route => void held.push({ route, response: await route.fetch() }),
    );
    await search(page, 'tacos');
    await expect.poll(() => held, { timeout: 30_000 }).toHaveLength(1);
    await search(page, 'juice');
    await expect(page).toShow('Serves 100% Juice');

    await held[0].route.fulfill({ response: held[0].response });
    await page.evaluate('fetch("/health").then(() => new Promise(requestAnimationFrame))');
    expect(await page.getByText(/^Serves/).allInnerTexts()).toEqual(['Serves 100% Juice']);
  });

  test('the radius runs from 1 to 100 km, and the nearest vendor comes first', async () => {
    const page = await open();
    await expect(page).toShow('2 vendors open');
    const slider = page.getByRole('slider');
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: 1, y: height / 2 } });
    await expect(page).toShow('Within 1 km');
    await expect(page).toShow('1 vendor open');

    await slider.dragTo(slider, { targetPosition: { x: width - 1, y: height / 2 } });
    await expect(page).toShow('Within 100 km');
    await expect(page).toShow(/Corner Truck.*Green Cart.*Far Smokehouse.*43 km/);

    await tap(page, 'Smaller radius');
    await expect(page).toShow('Within 50 km');
  });

  test('with no server, a restart shows the same radius and list, even somewhere new', async () => {
    const page = await open();
    await search(page, 'smokehouse');
    await tap(page, 'Widen to 100 km');
    await tap(page, 'Clear search');
    await expect(page).toShow('3 vendors open');
    const saved = () => page.evaluate('JSON.stringify(sessionStorage)');
    await expect.poll(saved, { timeout: 30_000 }).toContain('Far Smokehouse');

    await loseServer(page);
    await page.reload();
    await expect(page).toShow('Offline');
    await expect(page).toShow('Within 100 km');
    await expect(page).toShow('3 vendors open');

    await moveTo(page, PARIS_TEXAS);
    await page.reload();
    await expect(page).toShow('Your last results');
    await page.reload();
    await expect(page).toShow('Far Smokehouse');

    await page.unrouteAll();
    await expect(page).toShow('Tower Crêpes');
  });

  test('far from the demo vendors, one tap on the empty list reaches them', async () => {
    const page = await open({ position: { lat: 59.9, lng: 10.7 } });
    await expect(page).toShow(EMPTY);
    await tap(page, 'Show demo vendors');
    await expect(page).toShow('Corner Truck');
    await expect(page).toShow('Austin, Texas');
  });

  test('scrolling brings the next page, with no vendor twice if the list has shifted', async () => {
    const spot = { lat: 10, lng: 10 };
    const startTrading = n =>
      market.merchant({ name: `Stall ${n}`, ...spot, lat: 10 + n / 1000, menu: [] });
    await Promise.all(Array.from({ length: 51 }, (_, n) => startTrading(n + 1)));
    const page = await open({ position: spot });
    await expect(page).toShow('50+ vendors open');
    await startTrading(0);

    await page.getByText('Nearest first').hover();
    const scrollToLast = () =>
      page.mouse.wheel(0, 1500).then(() => page.getByText('Stall 51').count());
    await expect.poll(scrollToLast, { timeout: 60_000 }).toBe(1);
    expect(await page.getByText('Stall 50').count()).toBe(1);
  });

  test('a vendor’s page has its details and menu, and follows it closing and leaving', async () => {
    const spot = { lat: 20, lng: 20 };
    const merchant = await market.merchant({
      ...spot,
      name: 'Night Kitchen',
      description: 'Grilled over charcoal.',
      addressText: '12 Market Square',
      hours: { mon: ['11:00', '13:00', '18:00', '20:00'], sat: ['18:00', '02:00'] },
      menu: [
        { name: 'Skewers', priceMinor: 450 },
        { name: 'Soup', priceMinor: 600, available: false },
      ],
    });
    const page = await open({ position: spot });
    await choose(page, 'Night Kitchen');
    await expect(page).toShow('Grilled over charcoal.');
    await expect(page).toShow('12 Market Square');
    await choose(page, 'Usual hours today');
    await expect(page).toShow('Monday11:00 AM–1:00 PM, 6:00 PM–8:00 PMTuesdayClosed');
    await expect(page).toShow('Saturday6:00 PM–2:00 AM');
    const soup = page.getByRole('group', { name: 'Soup' });
    await expect(soup).toShow('Sold out');
    expect(await soup.getByRole('button').count()).toBe(0);
    await tap(page, 'Add Skewers');
    await expect(page.getByLabel('View cart, 1 item, $4.50')).toBeVisible();

    // The list goes stale, as it does for someone who has had it open for a while.
    await page.route(isSearch, () => {});
    await tap(page, 'Back');
    const params = { id: merchant.profile.id };
    await merchant.call(routes.updateMerchant, { params, body: { isOpen: false } });
    await choose(page, 'Night Kitchen');
    await expect(page).toShow('Not taking orders right now');
    expect(await page.getByRole('group').getByRole('button').count()).toBe(0);

    await tap(page, 'Back');
    await merchant.call(routes.deleteMe);
    await choose(page, 'Night Kitchen');
    await tap(page, 'Find another');
    await openTab(page, 'Wallet');
    await page.unrouteAll();
    await openTab(page, 'Discover');
    await expect(page).toShow(EMPTY);
  });
});
