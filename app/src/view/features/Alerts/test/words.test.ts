import { checksOf, obstacleOf } from '@/view/features/Alerts/checks';
import { describeRing, describeSwitch, describeWait } from '@/view/features/Alerts/reach';

const on = (platform, more) => ({ platform, permission: 'granted', isSwitchedOn: true, ...more });

const waitOf = facts => describeWait(facts, { isListenedFor: true });

const promisesOf = facts => [
  describeRing(facts),
  waitOf(facts),
  describeSwitch(facts, 'merchant'),
  describeSwitch(facts, 'consumer'),
];

test.each([
  [on('android'), 'It rings with the screen off too.', /^We’ll notify you/],
  [on('ios'), 'Keep this app on screen, or it can’t ring.', /^Stay in this app, or .* email/],
  [on('browser'), 'Keep this page on screen to hear orders.', /^Stay on this page, or .* email/],
])('what is promised with %j', (facts, ring, wait) => {
  expect(describeRing(facts)).toBe(ring);
  expect(waitOf(facts)).toMatch(wait);
});

test('only Android, allowed and switched on, promises the screen off; only the switch, mail', () => {
  for (const platform of ['android', 'ios', 'browser']) {
    for (const permission of ['granted', 'unasked', 'refused', undefined]) {
      for (const isSwitchedOn of [true, false]) {
        const promises = promisesOf({ platform, permission, isSwitchedOn });
        const inPocket = platform === 'android' && permission === 'granted' && isSwitchedOn;
        for (const words of promises) expect(words.includes('screen off')).toBe(inPocket);
        expect(promises.some(words => /(by|your) email/.test(words))).toBe(isSwitchedOn);
      }
    }
  }
});

test.each([
  ['channel', [false, true, false, true]],
  ['newsChannel', [true, false, true, false]],
])('a blocked %s ends the promises of the role that it serves', (channel, stands) => {
  const promises = promisesOf(on('android', { [channel]: 'blocked' }));
  expect(promises.map(words => words.includes('screen off'))).toEqual(stands);
});

test.each([
  ['android', { isSwitchedOn: false }, 'Notifications are off'],
  ['android', { permission: 'refused', ringer: 'silent' }, 'Notifications are blocked'],
  ['android', { channel: 'muted' }, '“New orders” is muted'],
  ['android', { ringer: 'vibrate', battery: 'saving' }, 'Phone is on vibrate'],
  ['android', { media: 'zero' }, 'Media volume is off'],
  ['android', { battery: 'saving' }, undefined],
  ['android', { battery: 'saving', hasPowerManager: true }, 'Battery saving is on'],
  ['android', { hasPowerManager: true }, undefined],
  ['ios', { permission: 'refused', isSwitchedOn: false }, undefined],
  ['browser', { permission: 'refused', isSwitchedOn: false }, undefined],
  ['browser', { autoplay: 'refused' }, 'Sound is blocked'],
])('on %s, %j stops the ring as “%s”', (platform, facts, title) => {
  expect(obstacleOf(on(platform, facts))?.title).toBe(title);
});

test.each(['android', 'ios', 'browser'])('on %s, nothing unread gets a tick', platform => {
  const [, ...ofDevice] = checksOf({ platform, isSwitchedOn: true });
  expect(new Set(ofDevice.map(({ state }) => state))).toEqual(new Set(['advice']));
});
