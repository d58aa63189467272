import { isOutOfRange } from '@steadwell/domain/labs';
import { searchTextOf, trendSections } from '@steadwell/domain/trends';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Chip, EmptyState, IconButton, Row, SearchField, SectionLabel } from '@/components';
import { ListScreen } from '@/components/screen/ListScreen';
import { dotted, formatCount } from '@/core/format';
import { searchItems } from '@/core/search';

import { useNews } from '../news';
import { NoBiomarkers } from '../NoBiomarkers';
import { ShareSheet } from '../share/ShareSheet';
import { useChosenTrends } from '../useChosenTrends';
import { BiomarkerRow } from './BiomarkerRow';

function OtherViews(): ReactElement {
  return (
    <Row wrap>
      <Chip icon="grid-outline" label="Table by date" onPress={() => router.push('/biomarkers/table')} />
      <Chip icon="layers-outline" label="Compare" onPress={() => router.push('/biomarkers/compare')} />
    </Row>
  );
}

const NO_MATCH = (
  <EmptyState
    icon="search-outline"
    title="No biomarker matches"
    message="Try another name, or a panel such as Lipids."
  />
);

export function BiomarkersScreen(): ReactElement {
  const { trends, unitOf, pinnedKeys, loaded } = useChosenTrends();
  const news = new Map(useNews().map((each) => [each.trend.key, each]));
  const [query, setQuery] = useState('');
  const [isSharing, setIsSharing] = useState(false);
  const all = loaded ? [...trends.values()] : [];
  const flaggedKeys = all.filter(({ latest }) => isOutOfRange(latest.biomarker)).map(({ key }) => key);
  const rows = trendSections(searchItems(all, query, searchTextOf), pinnedKeys, [...news.keys()]).flatMap(
    (section) => [section.title, ...section.trends],
  );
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
            <>
              <IconButton icon="share-outline" label="Share and export" onPress={() => setIsSharing(true)} />
              <IconButton icon="add" label="Type a result" onPress={() => router.push('/values/edit')} />
            </>
          )
        }
        header={
          hasAny && (
            <>
              <SearchField label="Search biomarkers" value={query} onChange={setQuery} />
              <OtherViews />
            </>
          )
        }
        empty={hasAny ? NO_MATCH : <NoBiomarkers loaded={loaded} />}
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? `section ${row}` : row.key)}
        getItemType={(row) => typeof row}
        renderItem={(row) =>
          typeof row === 'string' ? (
            <SectionLabel title={row} />
          ) : (
            <BiomarkerRow
              trend={row}
              unit={unitOf(row)}
              isPinned={pinnedKeys.includes(row.key)}
              news={news.get(row.key)}
            />
          )
        }
      />
      {isSharing && (
        <ShareSheet initialKeys={[...flaggedKeys, ...pinnedKeys]} onClose={() => setIsSharing(false)} />
      )}
    </>
  );
}
