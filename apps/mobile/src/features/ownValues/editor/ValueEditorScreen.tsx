import { findOwnValue } from '@steadwell/domain/trends';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AbsentRecordScreen, EmptyState, Screen } from '@/components';
import { useToday } from '@/hooks/useClock';
import { useRecord, useRecords } from '@/state/records';
import { useTrends } from '@/state/trends';

import { ValueEditor } from './ValueEditor';
import { BLANK_VALUE, formOfValue } from './valueForm';

const FRAME = { kind: 'editor', title: 'Result', backTo: '/values' } as const;

type Params = { readonly id?: string; readonly trendKey?: string; readonly date?: string };

function OpenedValue({ id, trendKey = '', date }: Params): ReactElement {
  const { records } = useRecords('own-values');
  // It stays on show while it is deleted or moved.
  const [stored] = useState(() => (id ? findOwnValue(records, id) : undefined));
  const sent = useRecord('lab-results', stored?.entry.sentAs).record;
  const latest = useTrends().trends.get(trendKey)?.latest.biomarker;
  const today = useToday();

  if (id && !stored) return <AbsentRecordScreen {...FRAME} isLoading={false} />;
  if (sent && sent.status !== 'failed') {
    return (
      <Screen {...FRAME}>
        <EmptyState
          icon="time-outline"
          title="You sent this for review"
          message="To correct it, tell the specialist, or delete what you sent and then edit it here."
          action={{ label: 'Open what you sent', onPress: () => router.replace(`/labs/${sent.id}`) }}
        />
      </Screen>
    );
  }
  const test = latest && { code: latest.code, name: latest.name, unit: latest.unit };
  const blank = { ...BLANK_VALUE, ...test, sampleDate: date ?? today, fasting: null };
  return <ValueEditor stored={stored} start={stored ? formOfValue(stored) : blank} />;
}

export function ValueEditorScreen(): ReactElement {
  const { id, trendKey, date } = useLocalSearchParams<Params>();
  if (!useTrends().loaded) return <AbsentRecordScreen {...FRAME} isLoading />;
  return <OpenedValue key={id} id={id} trendKey={trendKey} date={date} />;
}
