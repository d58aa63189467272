import { foldText } from '@steadwell/domain/text';

import type { PersonalTarget } from '../input';

const FIGURE = String.raw`\d+(?:[.,]\d+)?`;
const LIMITS = new RegExp(
  String.raw`\b(?:target|goal|aim)\D{0,25}(${FIGURE})%?(?: ?(?:-|–|to|and) ?(${FIGURE}))?`,
);
/** An INR target is a point, with this much room on each side. */
const INR_ROOM = 0.5;

function urateUnit(figure: number): string {
  if (figure < 1) return 'mmol/L';
  return figure < 20 ? 'mg/dL' : 'µmol/L';
}

/** The tests for which patients are given a target, each with the unit that a figure of that size must be in. */
const TESTS: readonly (readonly [name: RegExp, trendKey: string, unitOf: (figure: number) => string])[] = [
  [/\binr\b|warfarin|coumadin/, 'inr', () => ''],
  [/\bldl\b/, 'ldl', (figure) => (figure < 15 ? 'mmol/L' : 'mg/dL')],
  [/\btsh\b/, 'tsh', () => 'mIU/L'],
  [/tacrolimus/, 'tacrolimus', () => 'µg/L'],
  [/lithium/, 'lithium', () => 'mmol/L'],
  [/urate|uric acid/, 'uricAcid', urateUnit],
  [/(?:hb ?)?a1c/, 'hba1c', (figure) => (figure < 20 ? '%' : 'mmol/mol')],
];

/** A target that stands in a condition's or a medicine's own text: "Warfarin, INR target 2.5–3.5". */
export function typedTarget(typed: string): PersonalTarget[] {
  const text = foldText(typed);
  const test = TESTS.find(([name]) => name.test(text));
  const [, first, second] = LIMITS.exec(text.replace(/a1c/g, '')) ?? [];
  if (!test || first === undefined) return [];

  const [, trendKey, unitOf] = test;
  const [from = 0, to] = [first, second].flatMap((figure) =>
    figure ? [Number(figure.replace(',', '.'))] : [],
  );
  const target = { trendKey, unit: unitOf(from) };
  if (to !== undefined) return [{ ...target, low: from, high: to }];
  return [
    trendKey === 'inr'
      ? { ...target, low: from - INR_ROOM, high: from + INR_ROOM }
      : { ...target, high: from },
  ];
}
