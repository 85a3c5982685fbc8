import { routes } from '@vendor-wallet/contract';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { AUSTIN, sharedMarket } from '../../../test/support/market.ts';
import { findPlaces } from './find.ts';

const market = sharedMarket();
let consumer;
beforeAll(async () => void (consumer = await market.consumer()));

const find = async q => (await consumer.call(routes.findPlaces, { query: { q } })).items;
const labelOf = place => `${place.name}, ${place.region}, ${place.countryCode}`;

test.each([
  ['Austin, Texas, US', ['  aUSTIN ', 'Austi', 'austin tx', 'Austin, TX 78701, USA']],
  ['Austin, Texas, US', ['600 Congress Ave, Austin', '12 San Antonio St Austin']],
  ['Austin, Texas, US', ['Austin, 600 Congress Ave', '600 Congress Ave, Austi']],
  ['Lockhart, Texas, US', ['208 Houston Street, Lockhart', '208 S Commerce St Lockhart TX 78644']],
  ['Paris, Texas, US', ['Paris, TX', 'paris texas', 'Paris, Tex', 'Paris, United States']],
  ['London, Ontario, CA', ['London, ON', 'London Canada']],
  ['London, England, GB', ['London', 'London, UK', '10 Downing Street, London SW1A 2AA']],
  ['Munich, Bavaria, DE', ['München', 'munchen', 'Muenchen', 'Marienplatz 8, 80331 München']],
  ['Mumbai, Maharashtra, IN', ['Bombay', 'मुंबई']],
  ['São Paulo, São Paulo, BR', ['sao paulo', 'SÃO PAULO, SP']],
  ['St. Louis, Missouri, US', ['St Louis', 'Saint Louis, MO']],
  ['New York City, New York, US', ['New York', 'NYC', '205 E Houston St, New York, NY']],
  ['Washington, District of Columbia, US', ['Washington, D.C.']],
  ['Portland, Maine, US', ['Portland, ME']],
  ['Tokyo, Tokyo, JP', ['東京']],
])('%s is the first answer to %j', async (town, spellings) => {
  for (const typed of spellings) {
    expect((await find(typed)).map(labelOf)[0], typed).toBe(town);
  }
});

test('a town comes with its position', async () => {
  expect(await find('Austin, Texas')).toEqual([
    { name: 'Austin', region: 'Texas', country: 'United States', countryCode: 'US', ...AUSTIN },
  ]);
});

test('towns of one name are a choice, largest first, each once', async () => {
  const towns = (await find('Paris')).filter(town => town.name === 'Paris');
  expect(towns.slice(0, 2)).toMatchObject([{ countryCode: 'FR' }, { region: 'Texas' }]);
  expect(new Set(towns.map(labelOf)).size).toBe(towns.length);
});

test.each(['Xyzzyqq', '%', ',,,', '78701', 'qqq is a zzz'])('%j is no town', async typed => {
  expect(await find(typed)).toEqual([]);
});

test.each([' ', 'x'.repeat(201)])('empty or overlong text is refused', async typed => {
  await expect(find(typed)).rejects.toMatchObject({ code: 'invalid_request' });
});

test('any text gets a list of whole records', () => {
  const isWhole = place => place.name && /^[A-Z]{2}$/.test(place.countryCode) && !isNaN(place.lng);
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => findPlaces(text).every(isWhole)),
    { seed: 1, numRuns: 300, examples: [['0'], ['ｚ'], ['constructor'], ['𠀀']] },
  );
});
