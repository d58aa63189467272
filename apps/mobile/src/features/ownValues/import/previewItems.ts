import { resultLabel } from '@steadwell/domain/labs';
import { metricLabel, readingText } from '@steadwell/domain/measurements';
import { groupBy } from '@steadwell/domain/plan';
import { foldText } from '@steadwell/domain/text';
import { ownValueOf } from '@steadwell/domain/trends';
import type { ReadingGroup, Skipped, TestGroup } from '@steadwell/importer';

import { dotted, formatCount, formatDate } from '@/core/format';

import type { FilePreview } from './usePreview';

const MOST_PLACES = 3;

export type PreviewItem = { readonly key: string } & (
  | { readonly kind: 'heading'; readonly title: string }
  | { readonly kind: 'question'; readonly question: FilePreview['questions'][number] }
  | { readonly kind: 'group' | 'note'; readonly title: string; readonly detail: string }
);

function lines(...parts: readonly (string | false | undefined)[]): string {
  return parts.filter(Boolean).join('\n');
}

function countsLine(added: number, duplicates: number): string {
  return dotted(added > 0 && `${added} new`, duplicates > 0 && formatCount(duplicates, 'duplicate'));
}

function latestBy<Item>(items: readonly Item[], dateOf: (item: Item) => string): Item | undefined {
  return items.reduce<Item | undefined>(
    (last, item) => (last && dateOf(last) > dateOf(item) ? last : item),
    undefined,
  );
}

function testItem({ key, test, entries, duplicates, isUnitAdded }: TestGroup): PreviewItem {
  const latest = latestBy(entries, ({ sampleDate }) => sampleDate);
  const match = dotted(
    foldText(test.printedName) !== foldText(test.name) && `“${test.printedName}” in the file`,
    test.code === null && 'Not a test that we know, so it gets a trend of its own',
    isUnitAdded && 'The file gives no unit',
  );
  const example =
    latest && `Latest ${resultLabel(ownValueOf(test, latest).biomarker)} on ${formatDate(latest.sampleDate)}`;
  const detail = lines(countsLine(entries.length, duplicates), example, latest && match);
  return { kind: latest ? 'group' : 'note', key, title: test.name, detail };
}

function metricItem({ key, metric, readings, duplicates }: ReadingGroup): PreviewItem {
  const latest = latestBy(readings, ({ takenAt }) => takenAt);
  const example = latest && `Latest ${readingText(latest.reading)} on ${formatDate(latest.date)}`;
  const detail = lines(countsLine(readings.length, duplicates), example);
  return { kind: latest ? 'group' : 'note', key, title: metricLabel(metric), detail };
}

function skippedItem([key, alike]: readonly [string, readonly Skipped[]]): PreviewItem {
  const places = alike.slice(0, MOST_PLACES).map(({ place }) => place);
  const others = alike.length - places.length;
  const title = dotted(alike[0]?.name, places.join(', ') + (others > 0 ? ` and ${others} more` : ''));
  return { kind: 'note', key: `skipped ${key}`, title, detail: alike[0]?.reason ?? '' };
}

export function previewItems({ questions, tests, metrics, skipped }: FilePreview): PreviewItem[] {
  const sections: Record<string, PreviewItem[]> = {
    Questions: questions.map((question) => ({ kind: 'question', key: `ask ${question.id}`, question })),
    'Lab values': tests.map(testItem),
    Measurements: metrics.map(metricItem),
    'Left out': [...groupBy(skipped, ({ name, reason }) => name + reason)].map(skippedItem),
  };
  return Object.entries(sections).flatMap(([title, items]): PreviewItem[] =>
    items.length > 0 ? [{ kind: 'heading', key: title, title }, ...items] : [],
  );
}
