import { CATALOGUE, type CatalogueEntry, trendKeyOf } from '@steadwell/catalogue/biomarkers';
import { isSameDay } from '@steadwell/domain/labs';
import { describe, expect, it } from 'vitest';

import { draftOf, everyText, numberRow, wordRow } from '../test/draftRows';
import { gradeOf } from '../test/readingGrade';
import { BANDS } from './bands';
import { dangerOf } from './bands/dangers';
import { keepsFacts } from './keepsFacts';
import { isTrait } from './meaning';
import { PATTERNS } from './patterns';
import { limitsOf } from './rules/band';
import { timingsIn } from './timing';
import { WORDS } from './words';

const PLACES = { low: 'below', normal: 'within', high: 'above' };

const PATTERN_IDS = PATTERNS.map(({ id }) => id);

/** Three values about a range that lies between the entry's critical limits, with no pattern to speak for them. */
function draftsFor(entry: CatalogueEntry) {
  const [band] = BANDS[trendKeyOf(entry)] ?? [];
  const limitOn = (side) => limitsOf(band?.[side]).findLast(({ urgency }) => isSameDay(urgency))?.value;
  const high = limitOn('high') ?? 400;
  const low = limitOn('low') ?? high / 400;
  const at = (share: number) => Number((low * (high / low) ** share).toPrecision(4));
  const values = [
    ['low', at(0.3)],
    ['normal', at(0.5)],
    ['high', at(0.7)],
  ] as const;
  return values.map(([flag, value]) => {
    const row = { ...numberRow(entry.name, value, entry.unit, [at(0.4), at(0.6)]), code: entry.code };
    const { explanations, summary, critical, interpretation } = draftOf([row], {}, [], {
      dismissedFindings: PATTERN_IDS,
    });
    const [text = ''] = explanations;
    // Neither a critical value nor a trivial one is given the everyday reasons.
    const hasReasons = !critical[0] && !text.includes('A difference this small');
    return {
      id: entry.id,
      words: WORDS[entry.id],
      flag,
      value,
      text,
      summary,
      hasReasons,
      ...interpretation,
    };
  });
}

const DRAFTS = CATALOGUE.filter(({ id }) => !isTrait(WORDS[id])).flatMap(draftsFor);

function draftsWhere(isFaulty: (draft: (typeof DRAFTS)[number]) => boolean) {
  return DRAFTS.filter(isFaulty).map(({ id, flag, text }) => `${id}, ${flag}: ${text}`);
}

describe('every biomarker, drafted as low, normal and high', () => {
  it('says what it measures and where the value stands', () => {
    expect(draftsWhere(({ text, words }) => !text.includes(words.about))).toEqual([]);
    const standing = (value: number, place: string) =>
      new RegExp(`, ${value}[^,]*, is (just |well )?${place} this`);
    expect(draftsWhere(({ text, value, flag }) => !standing(value, PLACES[flag]).test(text))).toEqual([]);
  });

  it('gives the reasons for its own side once, and never those for the other', () => {
    const isWrong = ({ text, summary, flag, words, hasReasons }: (typeof DRAFTS)[number]) => {
      const sides = { low: words.low ?? words.negative, high: words.high ?? words.positive };
      return Object.entries(sides).some(
        ([side, meaning]) =>
          !meaning ||
          [text, summary].filter((each) => each.includes(meaning.reasons)).length !==
            Number(side === flag && hasReasons),
      );
    };
    expect(draftsWhere(isWrong)).toEqual([]);
  });

  it('gives exactly one timing, in the advice, and sends no one in range to a doctor', () => {
    expect(draftsWhere(({ text, summary }) => timingsIn(`${text} ${summary}`).length > 0)).toEqual([]);
    expect(draftsWhere(({ advice, urgency }) => timingsIn(advice).join() !== urgency)).toEqual([]);
    expect(draftsWhere(({ flag, urgency }) => flag === 'normal' && urgency !== 'none')).toEqual([]);
  });

  it('has a summary that agrees with the row', () => {
    const expected = {
      low: /is (critically )?(low|negative)|Outside the range/,
      normal: /is in range/,
      high: /is (critically )?(high|positive)|Outside the range/,
    };
    expect(draftsWhere(({ summary, flag }) => !expected[flag].test(summary))).toEqual([]);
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
        everyText(
          draftOf([{ ...wordRow('', answer, null), code }], {}, [], { dismissedFindings: PATTERN_IDS }),
        );
      const { negative, positive, about } = WORDS[id];
      return (
        inWords &&
        !(
          textFor('Negative').includes(negative?.reasons ?? about) &&
          textFor('Positive (2+)').includes(
            dangerOf({ key: id, outcome: 'high', critical: true })?.risk ?? positive?.reasons ?? about,
          )
        )
      );
    });
    expect(unexplained).toEqual([]);
  });
});
