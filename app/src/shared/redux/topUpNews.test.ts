import { MAX_NOTES, topUpNewsSlice, topUpNoted } from './topUpNews';

const after = notes => notes.map(topUpNoted).reduce(topUpNewsSlice.reducer, undefined);

test('noting a top-up again keeps its marks', () => {
  const notes = [{ id: 'a', told: 'declined' }, { id: 'a', dismissed: 'declined' }, { id: 'a' }];
  expect(after(notes)).toEqual([{ id: 'a', told: 'declined', dismissed: 'declined' }]);
});

test('only the latest notes are kept', () => {
  const notes = Array.from({ length: MAX_NOTES + 5 }, (_, place) => ({ id: String(place) }));
  expect(after(notes)).toEqual(notes.slice(5));
});
