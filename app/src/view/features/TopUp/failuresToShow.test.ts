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
