import { failuresToShow } from './failuresToShow';

const NOW_MS = Date.parse('2026-06-10T17:00:00Z');
const topUp = (status, hoursAgo) => ({
  status,
  createdAt: new Date(NOW_MS - hoursAgo * 3_600_000).toISOString(),
});

test('an old failure shows until a later top-up succeeds', () => {
  const failure = topUp('failed', 100);
  expect(failuresToShow([topUp('pending', 0), failure, topUp('succeeded', 200)], NOW_MS)).toEqual([
    failure,
  ]);
  expect(failuresToShow([topUp('succeeded', 1), failure], NOW_MS)).toEqual([]);
});

test('the three newest failures of the last day show whatever came after', () => {
  const failures = [2, 3, 4, 5].map(hoursAgo => topUp('failed', hoursAgo));
  expect(failuresToShow([topUp('succeeded', 1), ...failures], NOW_MS)).toEqual(
    failures.slice(0, 3),
  );
});

test('a charge that goes back to the card shows behind any number of later top-ups', () => {
  const later = [topUp('succeeded', 1), ...[30, 31, 32].map(hours => topUp('failed', hours))];
  const [sent, longSent, unsent] = [
    { ...topUp('failed', 29 * 24), cardRefund: 'sent' },
    { ...topUp('failed', 31 * 24), cardRefund: 'sent' },
    { ...topUp('failed', 90 * 24), cardRefund: 'pending' },
  ];
  expect(failuresToShow([...later, sent, longSent, unsent], NOW_MS)).toEqual([sent, unsent]);
});
