import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, ChipGroup, Column, IconButton, Row, Screen, SectionLabel, space, Text } from '@/components';
import { useIsWide } from '@/hooks/useIsWide';

import { DecisionButtons } from '../desk/DecisionButtons';
import { useDesk } from '../desk/deskContext';
import { deskFrame } from '../desk/deskFrame';
import { DoubtCard, reportDoubts } from '../desk/DoubtCard';
import { Notices } from '../desk/Notices';
import { PatientCard } from '../desk/PatientCard';
import { RemovedRow } from '../desk/RemovedRow';
import { doubtsAbout } from '../desk/rowOrder';
import { SummaryCard } from '../desk/SummaryCard';
import { ThreadCard } from '../desk/ThreadCard';
import { useDecision } from '../desk/useDecision';
import { PagePane } from '../original/PagePane';
import { UrgencyBadge } from '../UrgencyBadge';
import type { NextWork } from '../useNextWork';
import { ResultsTable } from './ResultsTable';
import { RowPanel } from './RowPanel';
import { useCursor } from './useCursor';
import { useDeskKeys } from './useDeskKeys';

/** Below this the patient and the summary take turns with the original. */
const THREE_COLUMN_WIDTH = 1240;
/** Fewer than any screen shows, so that no row is jumped over. */
const UNSEEN_ROWS_A_STEP = 15;
const PANES = [
  { value: 'original', label: 'Original' },
  { value: 'overview', label: 'Patient and summary' },
] as const;
type Pane = (typeof PANES)[number]['value'];

function Overview(): ReactElement {
  const { review, openSheet } = useDesk();
  return (
    <ScrollView contentContainerStyle={styles.stack}>
      <PatientCard review={review} onEditDate={() => openSheet({ name: 'date' })} />
      <ThreadCard />
      <SummaryCard />
      {review.removed.length > 0 && <SectionLabel title="Removed" />}
      {review.removed.map((row) => (
        <RemovedRow key={row.id} row={row} />
      ))}
    </ScrollView>
  );
}

/** The original, a dense table and the patient side by side. The original follows the row in focus. */
export function WideDesk(next: NextWork): ReactElement {
  const { hasNext, goOn } = next;
  const desk = useDesk();
  const { review, rows, unseenCount, openSheet, showPlace } = desk;
  const cursor = useCursor();
  const decision = useDecision(next);
  const hasThreeColumns = useIsWide(THREE_COLUMN_WIDTH);
  const [chosenPane, setPane] = useState<Pane>(review.thread.length > 0 ? 'overview' : 'original');
  const pane = desk.place ? 'original' : chosenPane;
  const place = desk.place ?? cursor.row?.source ?? { page: cursor.doubt?.page ?? 1 };

  function choosePane(chosen: Pane): void {
    showPlace(null);
    setPane(chosen);
  }

  function showHindrance(): void {
    const doubtful = reportDoubts(review)[0] ?? rows.find((row) => doubtsAbout(review, row).length > 0);
    if (doubtful) cursor.moveTo(doubtful.id);
    else cursor.moveTo(rows[rows.length - Math.max(1, unseenCount - UNSEEN_ROWS_A_STEP)]?.id);
  }
  useDeskKeys({ cursor, decision, page: place.page, showHindrance, skip: goOn });

  return (
    <Screen
      {...deskFrame(desk)}
      wide
      scroll={false}
      actions={
        <>
          {review.urgency && <UrgencyBadge urgency={review.urgency} />}
          <IconButton icon="time-outline" label="History" onPress={() => openSheet({ name: 'log' })} />
          <DecisionButtons compact decision={decision} onShowHindrance={showHindrance} />
          {hasNext && (
            <IconButton icon="play-skip-forward-outline" label="Leave this for later" onPress={goOn} />
          )}
        </>
      }
    >
      <Row gap="md" align="stretch" style={styles.panes}>
        <Column gap="sm" style={styles.original}>
          {!hasThreeColumns && (
            <ChipGroup<Pane> label="Beside the table" options={PANES} value={pane} onChange={choosePane} />
          )}
          {hasThreeColumns || pane === 'original' ? (
            review.pageCount > 0 && <PagePane review={review} place={place} onTurn={showPlace} />
          ) : (
            <Overview />
          )}
          {cursor.row && <RowPanel row={cursor.row} />}
        </Column>
        <Column gap="xs" style={styles.table}>
          <ScrollView style={styles.notices} contentContainerStyle={styles.stack}>
            <Notices />
            {reportDoubts(review).map((doubt) => (
              <DoubtCard key={doubt.id} doubt={doubt} isInFocus={doubt.id === cursor.doubt?.id} />
            ))}
          </ScrollView>
          <ResultsTable cursor={cursor} />
          <Row gap="xs" style={styles.foot}>
            <Button
              compact
              variant="plain"
              icon="add"
              label="Add a missing result"
              onPress={() => desk.addRow(place.page)}
            />
            <Text variant="caption" align="right" numberOfLines={1} style={styles.hint}>
              Type to correct · C confirms · Ctrl+Enter approves
            </Text>
            <Button compact variant="plain" label="Keys" onPress={() => openSheet({ name: 'keys' })} />
          </Row>
        </Column>
        {hasThreeColumns && (
          <Column style={styles.overview}>
            <Overview />
          </Column>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  original: { flexGrow: 5, flexShrink: 1, flexBasis: 300 },
  table: { flexGrow: 1, flexShrink: 1, flexBasis: 560 },
  overview: { flexGrow: 1, flexShrink: 1, flexBasis: 290 },
  notices: { flexGrow: 0, maxHeight: '45%' },
  stack: { gap: space.sm },
  foot: { marginBottom: -space.md },
  hint: { flex: 1 },
});
