import { expect, it } from 'vitest';

import { decodeLetters } from './decodeLetters';
import { alphabetOf, stepOf } from './letterChances';

const CLASSES = ['', '1', '5', '.', '<', '＜', '人', ' '];
const alphabet = alphabetOf(`${CLASSES.slice(1, -1).join('\n')}\n`);

function decode(...steps: Record<string, number>[]) {
  return decodeLetters(
    steps.map((step) =>
      stepOf(
        Float32Array.from(CLASSES, (text) => step[text] ?? 0),
        alphabet,
      ),
    ),
    8,
  );
}

it('reads a character held over two steps once, and twice with a pause between', () => {
  expect(decode({ 1: 1 }, { 1: 1 }, { '': 1 }, { 1: 1 })).toMatchObject([
    { text: '1', x: 8 },
    { text: '1', x: 28 },
  ]);
});

it('pools the forms of a character, and never reads a Chinese one', () => {
  expect(decode({ '<': 0.25, '＜': 0.25, 人: 0.5 })).toMatchObject([{ text: '<', confidence: 0.5 }]);
});

it('doubts the digits around a decimal point that was nearly seen', () => {
  const letters = decode({ 5: 1 }, { '': 0.625, '.': 0.375 }, { 1: 1 });
  expect(letters.map((letter) => letter.confidence)).toEqual([0.625, 0.625]);
});

it('remembers a space that lost', () => {
  expect(decode({ 5: 1 }, { '': 0.75, ' ': 0.25 }, { 1: 1 })[1]).toMatchObject({ spaceBefore: 0.25 });
});
