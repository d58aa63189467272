import { isOutOfRange, panelOf } from '@steadwell/domain/labs';
import { type Trend, trendSections } from '@steadwell/domain/trends';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { EmptyState, IconButton, ListScreen, SearchField, SectionLabel, SkeletonList } from '@/components';
import { dotted, formatCount } from '@/core/format';
import { searchItems } from '@/core/search';

import { ShareSheet } from '../share/ShareSheet';
import { useChosenTrends } from '../useChosenTrends';
import { BiomarkerRow } from './BiomarkerRow';

/** A trend is found under every name that a report has printed for it. */
function searchTextOf({ name, latest, points }: Trend): string {
  const printedNames = new Set(points.map(({ biomarker }) => biomarker.printedName));
  return [name, panelOf(latest.biomarker), ...printedNames].join(' ');
}

function Empty({ query }: { readonly query: string }): ReactElement {
  if (query)
    return (
      <EmptyState
        icon="search-outline"
        title="No biomarker matches"
        message="Try another name, or a panel such as Lipids."
      />
    );
  return (
    <EmptyState
      icon="analytics-outline"
      title="No biomarkers yet"
      message="Once a lab result is ready, each of its values starts a trend here."
      action={{ label: 'Upload a lab result', onPress: () => router.push('/labs/upload') }}
    />
  );
}

export function BiomarkersScreen(): ReactElement {
  const { trends, choices, pinnedKeys, loaded } = useChosenTrends();
  const [query, setQuery] = useState('');
  const [isSharing, setIsSharing] = useState(false);
  const all = loaded ? [...trends.values()] : [];
  const flaggedKeys = all.filter(({ latest }) => isOutOfRange(latest.biomarker)).map(({ key }) => key);
  const rows = trendSections(searchItems(all, query, searchTextOf), pinnedKeys).flatMap((section) => [
    section.title,
    ...section.trends,
  ]);
  const hasAny = all.length > 0;

  return (
    <>
      <ListScreen
        title="Biomarkers"
        subtitle={
          hasAny
            ? dotted(formatCount(all.length, 'test'), `${flaggedKeys.length || 'none'} out of range`)
            : undefined
        }
        backTo="/records"
        actions={
          hasAny && (
            <IconButton icon="share-outline" label="Share and export" onPress={() => setIsSharing(true)} />
          )
        }
        header={hasAny && <SearchField label="Search biomarkers" value={query} onChange={setQuery} />}
        empty={loaded ? <Empty query={hasAny ? query : ''} /> : <SkeletonList />}
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? `section ${row}` : row.key)}
        getItemType={(row) => typeof row}
        renderItem={(row) =>
          typeof row === 'string' ? (
            <SectionLabel title={row} />
          ) : (
            <BiomarkerRow trend={row} choice={choices[row.key]} />
          )
        }
      />
      {isSharing && (
        <ShareSheet initialKeys={[...flaggedKeys, ...pinnedKeys]} onClose={() => setIsSharing(false)} />
      )}
    </>
  );
}
