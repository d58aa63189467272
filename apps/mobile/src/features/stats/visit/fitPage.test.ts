import fc from 'fast-check';

import { linesOf, shareOut } from './fitPage';

test('a long list starves no other, and none skips an entry that is too tall', () => {
  expect(shareOut(60, [Array(20).fill(10), [10, 10], [100, 1]])).toEqual([4, 2, 0]);
});

test('what is shared out never exceeds the room', () => {
  const lists = fc.array(fc.array(fc.integer({ min: 1, max: 80 })), { maxLength: 3 });
  const property = fc.property(fc.nat(600), lists, (room, heights) => {
    const taken = shareOut(room, heights).flatMap((count, list) => heights[list]!.slice(0, count));
    expect(taken.reduce((sum, height) => sum + height, 0)).toBeLessThanOrEqual(room);
  });
  fc.assert(property, { seed: 5 });
});

test('a word that is wider than its cell is counted with all its lines', () => {
  expect(['Ramipril 5 mg', 'x'.repeat(50)].map((text) => linesOf(text, 100))).toEqual([1, 3]);
});
