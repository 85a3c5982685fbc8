import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { keptOf, sumOf } from '../../../../../test/support/providers/books.ts';
import { PROVIDERS, sharedProvider } from '../../../../../test/support/providers/index.ts';
import { rigFor } from '../../../../../test/support/providers/rig.ts';
import { conformanceChecks } from '../../../../gateway.ts';

const shared = Object.fromEntries(PROVIDERS.map(habits => [habits.name, sharedProvider(habits)]));
const rigAt = name => rigFor(shared[name].provider);

function checkOf(words) {
  const found = conformanceChecks.filter(({ name }) => name.includes(words));
  expect(found).toHaveLength(1);
  return found[0];
}

describe.each(Object.keys(shared))('the module of the %s provider', name => {
  test.each(conformanceChecks)('$name', async ({ run }) => {
    for (const [code, minorDigits] of Object.entries({ USD: 2, JPY: 0, KWD: 3 })) {
      await run({ ...(await rigAt(name)), currency: { code, minorDigits } });
    }
  });
});

/** Passes each event that the sound module reads through `change`. */
const misreading = change => sound => ({
  readWebhook: async request =>
    [(await sound.readWebhook(request)) ?? []].flat().flatMap(event => change(event, request)),
});

const withRefundId = change => sound => ({
  refund: (intentId, amountMinor, { refundId }) =>
    sound.refund(intentId, amountMinor, { refundId: change(refundId) }),
});

/** For the second-chance provider. */
const reportsAttemptsAsFailed = sound => ({
  async readWebhook(request) {
    const { id: intentId, amount: amountMinor, currency } = JSON.parse(request.body).data;
    return (
      (await sound.readWebhook(request)) ?? { intentId, status: 'failed', amountMinor, currency }
    );
  },
});

const callsDeclinedFailed = (sound, { books }) => ({
  status: async id => {
    const status = await sound.status(id);
    return status === 'pending' && books.find(id).wasDeclined ? 'failed' : status;
  },
});

/** Under words of the check that must catch them: a provider, and what a module of it gets wrong. */
const FAULTS = {
  'an intent of its own': {
    'reuses the intent of an equal amount': [
      'terse',
      (sound, _, made = {}) => ({
        createTopUp: (amount, details) => (made[amount] ??= sound.createTopUp(amount, details)),
      }),
    ],
  },
  'pending until it is paid': {
    'calls everything paid': ['terse', () => ({ status: async () => 'succeeded' })],
  },
  'a payment is reported': {
    'rounds amounts': [
      'lingering',
      sound => ({ createTopUp: (amount, to) => sound.createTopUp(amount - (amount % 100), to) }),
    ],
  },
  'a decline is either': {
    'reports a failed attempt as failed': ['second-chance', reportsAttemptsAsFailed],
    'gives a declined intent the status failed': ['second-chance', callsDeclinedFailed],
    'does both, so that only a second card shows it': [
      'second-chance',
      (...given) => ({ ...reportsAttemptsAsFailed(...given), ...callsDeclinedFailed(...given) }),
    ],
    'ignores a final decline': [
      'terse',
      misreading(event => (event.status === 'failed' ? [] : event)),
    ],
    'ignores a success after a decline': [
      'lingering',
      (sound, { books }) =>
        misreading(event => (books.find(event.intentId).wasDeclined ? [] : event))(sound),
    ],
  },
  'sent again reads the same': {
    'drops a webhook that it has seen': [
      'second-chance',
      (sound, _, seen = []) =>
        misreading(event => (seen.push(event.eventId) > 1 ? [] : event))(sound),
    ],
  },
  'a forged or rewritten webhook': {
    'checks no signature': [
      'lingering',
      () => ({
        readWebhook({ body }) {
          const { billId: intentId, total: amountMinor, currency } = JSON.parse(body).bill;
          return { intentId, status: 'succeeded', amountMinor, currency };
        },
      }),
    ],
    'checks a signature only if there is one': [
      'second-chance',
      sound => ({
        readWebhook(request) {
          const { id: intentId, amount: amountMinor, currency } = JSON.parse(request.body).data;
          const claimed = { intentId, status: 'succeeded', amountMinor, currency };
          return request.headers.signature ? sound.readWebhook(request) : claimed;
        },
      }),
    ],
    'takes any id that it is sent for a success': [
      'terse',
      (_, { books }) => ({
        readWebhook({ body }) {
          const payment = books.find(new URLSearchParams(`${body}`).get('id'));
          return { ...payment, intentId: payment.id, status: 'succeeded' };
        },
      }),
    ],
  },
  'an unknown intent': {
    'takes an error for a success': [
      'terse',
      sound => ({ status: id => sound.status(id).catch(() => 'succeeded') }),
    ],
  },
  'knows the same intents': {
    'keeps its intents in memory': [
      'terse',
      (sound, _, made = []) => ({
        createTopUp: async (...given) => made[made.push(await sound.createTopUp(...given)) - 1],
        status: async id => (made.some(one => one.intentId === id) ? sound.status(id) : 'failed'),
      }),
    ],
  },
  'makes an intent unpayable': {
    'only says that it cancelled': ['terse', () => ({ cancel: async () => 'failed' })],
    'calls a second cancellation pending': [
      'terse',
      sound => ({
        cancel: async id => ((await sound.status(id)) === 'failed' ? 'pending' : sound.cancel(id)),
      }),
    ],
  },
  'a paid intent succeeded': {
    'calls whatever it tried to cancel failed': [
      'terse',
      sound => ({ cancel: id => sound.cancel(id).then(() => 'failed') }),
    ],
  },
  'the truth about a payment that is being processed': {
    'calls a bank debit cancelled': [
      'second-chance',
      sound => ({ cancel: async id => (await sound.cancel(id)).replace('pending', 'failed') }),
    ],
  },
  'the payer has done their part': {
    'calls everything processing': ['second-chance', () => ({ isProcessing: async () => true })],
    'calls nothing processing': ['second-chance', () => ({ isProcessing: async () => false })],
  },
  'once for each refundId': {
    'sends nothing': ['terse', () => ({ refund: async () => {} })],
    'ignores the id': ['second-chance', withRefundId(() => randomUUID())],
    'cuts the id short': ['lingering', withRefundId(id => id.slice(0, 40))],
    'keeps the ids in memory': [
      'terse',
      (sound, _, keys = {}) => withRefundId(id => (keys[id] ??= randomUUID()))(sound),
    ],
    'calls the repeat of the last refund refused': [
      'lingering',
      (sound, { books }) => ({
        refund: async (id, ...rest) =>
          keptOf(books.find(id)) > 0 ? sound.refund(id, ...rest) : 'refused',
      }),
    ],
  },
  'more than is left': {
    'hides a refusal': [
      'terse',
      sound => ({ refund: async (...given) => void (await sound.refund(...given)) }),
    ],
  },
  'a dashboard refund': {
    'reports each part and not the total': [
      'second-chance',
      misreading((event, { body }) => ({ ...event, amountMinor: JSON.parse(body).data.amount })),
    ],
    'leaves our own refunds out of the total': [
      'lingering',
      (sound, { books }) =>
        misreading(event => {
          const theirs = books.find(event.intentId).refunds.filter(({ key }) => !key);
          return event.status === 'reversed' ? { ...event, amountMinor: sumOf(theirs) } : event;
        })(sound),
    ],
    'forgets the success of a payment that was refunded': [
      'terse',
      sound => ({ readWebhook: async request => [await sound.readWebhook(request)].flat().at(-1) }),
    ],
  },
  'a dispute': {
    'ignores disputes': [
      'lingering',
      misreading((event, { body }) => (JSON.parse(body).news === 'DISPUTED' ? [] : event)),
    ],
  },
};

describe.each(Object.entries(FAULTS))('the check of "%s"', (words, faults) => {
  test.each(Object.entries(faults))('fails a module that %s', async (_, [name, spoil]) => {
    const rig = await rigAt(name);
    function open(deployment) {
      const sound = rig.open(deployment);
      return { ...sound, ...spoil(sound, shared[name].provider) };
    }
    const running = checkOf(words).run({ ...rig, open });
    await expect(running).rejects.toMatchObject({ code: 'ERR_ASSERTION' });
  });
});

test('every check has a fault that it is seen to catch', () =>
  expect(Object.keys(FAULTS).map(checkOf)).toEqual(conformanceChecks));

test.each([
  ['tryToPay', 'terse', 'a decline is either'],
  ['tryToPay', 'terse', 'makes an intent unpayable'],
  ['startProcessing', 'second-chance', 'the payer has done their part'],
  ['refundedMinor', 'lingering', 'once for each refundId'],
  ['refundedMinor', 'lingering', 'more than is left'],
])('a rig without %s draws a warning for the %s module on "%s"', async (member, name, words) => {
  const warn = vi.spyOn(process, 'emitWarning').mockReturnValue();
  onTestFinished(() => warn.mockRestore());
  await checkOf(words).run({ ...(await rigAt(name)), [member]: undefined });
  expect(warn).toHaveBeenCalledWith(expect.stringContaining(`Add \`${member}\` to the rig.`));
});

test('a decline for which the provider sends no webhook counts as ignored', async () => {
  const rig = await rigAt('lingering');
  async function finishCheckout(intent, outcome) {
    const webhook = await rig.finishCheckout(intent, outcome);
    return outcome === 'failed' ? undefined : webhook;
  }
  const running = checkOf('a decline is either').run({ ...rig, finishCheckout });
  await expect(running).resolves.toBeUndefined();
});

test('the provider is given the rig’s own addresses', async () => {
  const addresses = {
    returnUrl: 'https://rig.example/back',
    webhookUrl: 'https://rig.example/inbox',
  };
  await checkOf('pending until it is paid').run({ ...(await rigAt('terse')), ...addresses });
  expect(shared.terse.provider.books.all().at(-1)).toMatchObject(addresses);
});
