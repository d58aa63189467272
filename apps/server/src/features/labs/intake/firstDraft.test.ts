import { describe, expect, it } from 'vitest';

import { aReadFile } from '../../../../test/support/drafts';
import { doubtsOf } from '../draft/doubts';
import { factsOf } from '../draft/draft';
import { unreadPagesOf } from '../draft/release';
import { datingOf, firstDraft } from './firstDraft';
import { splitReports } from './splitReports';

const TODAY = '2026-06-01';
const SODIUM = { printedName: 'Sodium', value: 140 };
const UREA = { printedName: 'Urea', value: 5 };

const page = (sampleDate, ...rows) => ({ sampleDate, rows });
const photo = (fields) => ({ ...aReadFile(fields), pictures: [{ number: 1 }] });

function draftsOf(files, typedDate?) {
  return splitReports(files, TODAY).map((pages) => firstDraft(pages, datingOf(pages, typedDate, TODAY), []));
}
const contents = (files) =>
  draftsOf(files).map((draft) => [draft.sampleDate, ...factsOf(draft).map(({ name }) => name)]);

describe('uploaded pages', () => {
  it('of one PDF make a report for each date, and an undated page continues the one before it', () => {
    const pdf = aReadFile(page('2025-10-01', {}), page(null, SODIUM), page('2025-12-01', {}));

    expect(contents([pdf])).toEqual([
      ['2025-10-01', 'Glucose', 'Sodium'],
      ['2025-12-01', 'Glucose'],
    ]);
  });

  it('stay with their report when photos of two are mixed', () => {
    const photos = [page('2025-10-01', {}), page('2025-12-01', SODIUM), page('2025-10-01', UREA)].map(photo);

    expect(contents(photos)).toEqual([
      ['2025-10-01', 'Glucose', 'Urea'],
      ['2025-12-01', 'Sodium'],
    ]);
  });

  it('are split where one of them holds two samples', () => {
    const pdf = aReadFile(
      page('2025-12-01', { sampleDate: '2025-10-01' }, { ...SODIUM, sampleDate: '2025-12-01' }),
    );

    expect(contents([pdf])).toEqual([
      ['2025-10-01', 'Glucose'],
      ['2025-12-01', 'Sodium'],
    ]);
  });

  it('make no report of a cover with a date of its own', () => {
    expect(contents([aReadFile(page('2026-01-09'), page('2025-12-01', {}))])).toEqual([
      ['2025-12-01', 'Glucose'],
    ]);
  });
});

describe('two overlapping photos', () => {
  it('give each result once, from the surer copy', () => {
    const [draft] = draftsOf(
      [page(TODAY, {}, { ...SODIUM, needsCheck: true }), page(null, SODIUM, UREA)].map(photo),
    );

    expect(factsOf(draft).map(({ name }) => name)).toEqual(['Glucose', 'Sodium', 'Urea']);
    expect(doubtsOf(draft)).toEqual([]);
  });

  it('raise a question where they were read differently', () => {
    const [draft] = draftsOf([page(TODAY, SODIUM), page(null, { ...SODIUM, value: 146 })].map(photo));

    expect(doubtsOf(draft)).toMatchObject([{ kind: 'duplicate', rowId: draft.rows[1].id }]);
  });
});

describe('a page without results', () => {
  it('is named to the reviewer and the patient, with its cause', () => {
    const [draft] = draftsOf([page(TODAY, {}), { ...page(null), problem: 'blurred' }].map(photo));
    const named = [{ page: 2, message: 'Nothing was read from page 2. The photo is too blurred.' }];

    expect(doubtsOf(draft)).toMatchObject(named);
    expect(unreadPagesOf(draft)).toMatchObject(named);
  });

  it('is named only to the reviewer where it is a text page of a readable PDF', () => {
    const [draft] = draftsOf([aReadFile(page(TODAY, {}), page(null))]);

    expect([doubtsOf(draft).length, unreadPagesOf(draft)]).toEqual([1, []]);
  });
});

describe('the sample date', () => {
  const printedAs = (...sampleDateChoices) => [aReadFile({ ...page(null, {}), sampleDateChoices })];

  it.each([
    ['missing', printedAs(), { sampleDate: TODAY, undated: { choices: [] } }],
    ['in the future', [aReadFile(page('2062-01-01', {}))], { sampleDate: TODAY, undated: { choices: [] } }],
    [
      'ambiguous',
      printedAs('2026-04-03', '2026-03-04'),
      { sampleDate: '2026-04-03', undated: { choices: ['2026-03-04', '2026-04-03'] } },
    ],
  ])('is asked for where the printed one is %s', (_case, files, dating) => {
    const [draft] = draftsOf(files);

    expect(draft).toMatchObject(dating);
    expect(doubtsOf(draft)).toMatchObject([{ kind: 'undated' }]);
  });

  it('is not asked for where only one reading is past, or the patient typed one of them', () => {
    expect(draftsOf(printedAs('2026-03-09', '2026-09-03'))).toMatchObject([
      { sampleDate: '2026-03-09', undated: undefined },
    ]);
    expect(draftsOf(printedAs('2026-04-03', '2026-03-04'), '2026-03-04')).toMatchObject([
      { printedDate: '2026-03-04', undated: undefined },
    ]);
  });
});
