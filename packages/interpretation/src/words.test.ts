import { fleschKincaid } from 'flesch-kincaid';
import { syllable } from 'syllable';
import { describe, expect, it } from 'vitest';

import { draftOf, numberRow, wordRow } from '../test/draftRows';
import { CATALOGUE, type CatalogueEntry } from '@steadwell/catalogue/biomarkers';
import { keepsFacts } from './keepsFacts';
import { isTrait } from './meaning';
import { WORDS } from './words';

const PLACES = { low: 'below', normal: 'within', high: 'above' };

/** Three values about a range that lies between the entry's critical limits. */
function draftsFor(entry: CatalogueEntry) {
  const { low = 1, high = 400 } = entry.critical ?? {};
  const at = (share: number) => Number((low * (high / low) ** share).toPrecision(4));
  const values = [
    ['low', at(0.3)],
    ['normal', at(0.5)],
    ['high', at(0.7)],
  ] as const;
  return values.map(([flag, value]) => {
    const row = { ...numberRow(entry.name, value, entry.unit, [at(0.4), at(0.6)]), code: entry.code };
    const {
      explanations: [text = ''],
      summary,
    } = draftOf([row]);
    return { id: entry.id, words: WORDS[entry.id], flag, value, text, summary };
  });
}

const DRAFTS = CATALOGUE.filter(({ id }) => !isTrait(WORDS[id])).flatMap(draftsFor);

function draftsWhere(isFaulty: (draft: (typeof DRAFTS)[number]) => boolean) {
  return DRAFTS.filter(isFaulty).map(({ id, flag, text }) => `${id}, ${flag}: ${text}`);
}

function gradeOf(text: string) {
  const words = text.split(/\s+/);
  return fleschKincaid({
    sentence: text.split(/(?<=\.)\s+/).length,
    word: words.length,
    syllable: words.reduce((sum, word) => sum + Math.max(1, syllable(word)), 0),
  });
}

describe('every biomarker, drafted as low, normal and high', () => {
  it('says what it measures and where the value stands', () => {
    expect(draftsWhere(({ text, words }) => !text.includes(words.about))).toEqual([]);
    const standing = (value: number, place: string) =>
      new RegExp(`, ${value}[^,]*, is (just |well )?${place} this`);
    expect(draftsWhere(({ text, value, flag }) => !standing(value, PLACES[flag]).test(text))).toEqual([]);
  });

  it('gives the reasons for its own side, and never those for the other', () => {
    const isWrong = ({ text, flag, words }: (typeof DRAFTS)[number]) => {
      const sides = { low: words.low ?? words.negative, high: words.high ?? words.positive };
      return Object.entries(sides).some(
        ([side, meaning]) => !meaning || text.includes(meaning.reasons) !== (side === flag),
      );
    };
    expect(draftsWhere(isWrong)).toEqual([]);
  });

  it('gives exactly one timing for a value out of range, and sends no one in range to a doctor', () => {
    const timings = (text: string) =>
      text.match(/no action|next visit|within a week|doctor today|clinician now/g) ?? [];
    expect(draftsWhere(({ text, flag }) => flag !== 'normal' && timings(text).length !== 1)).toEqual([]);
    expect(
      draftsWhere(
        ({ text, flag }) => flag === 'normal' && timings(text).some((found) => found !== 'no action'),
      ),
    ).toEqual([]);
  });

  it('has a summary that agrees with the row', () => {
    const expected = { low: 'Below range', normal: 'is in range', high: 'Above range' };
    expect(draftsWhere(({ summary, flag }) => !summary.includes(expected[flag]))).toEqual([]);
  });

  it('leaves no gap, makes no diagnosis and gives no dose', () => {
    expect(draftsWhere(({ text }) => /undefined|null|NaN|false\.| {2}|\.\.|[^.]$/.test(text))).toEqual([]);
    const overreach =
      /(?:^|\. )You (?:have|suffer)|means you have|diagnos|\bdos(?:e|age)|you should (?:take|stop)|\d+ ?(?:mg|IU) (?:a day|daily)/i;
    expect(draftsWhere(({ text }) => overreach.test(text))).toEqual([]);
  });

  it('passes the check on rewording unchanged, and fails it with the direction turned', () => {
    const turned = (text: string) =>
      text.replace(/(below|within|above) this/, (found) =>
        found === 'above this' ? 'below this' : 'above this',
      );
    expect(draftsWhere(({ text }) => !keepsFacts(text, text) || keepsFacts(text, turned(text)))).toEqual([]);
  });

  it('reads at a median school grade of 8 or lower, with none above 10', () => {
    const grades = DRAFTS.map(({ text }) => gradeOf(text)).sort((a, b) => a - b);
    expect(grades[Math.floor(grades.length / 2)]).toBeLessThanOrEqual(8);
    expect(grades.at(-1)).toBeLessThanOrEqual(10);
  });
});

describe('the words', () => {
  it('describe each biomarker in a sentence of its own', () => {
    expect(new Set(CATALOGUE.map(({ id }) => WORDS[id].about)).size).toBe(CATALOGUE.length);
  });

  it('never call a direction harmless that has a critical limit', () => {
    const playedDown = CATALOGUE.filter(({ id, critical }) =>
      (['low', 'high'] as const).some(
        (side) => critical?.[side] !== undefined && WORDS[id][side]?.urgency === 'harmless',
      ),
    );
    expect(playedDown).toEqual([]);
  });

  it('explain both answers of every test that is reported in words', () => {
    const unexplained = CATALOGUE.filter(({ id, code, inWords }) => {
      const textFor = (answer: string) =>
        draftOf([{ ...wordRow('', answer, null), code }]).explanations.join();
      const { negative, positive, about } = WORDS[id];
      return (
        inWords &&
        !(
          textFor('Negative').includes(negative?.reasons ?? about) &&
          textFor('Positive').includes(positive?.reasons ?? about)
        )
      );
    });
    expect(unexplained).toEqual([]);
  });
});
