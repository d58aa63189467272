import { flagLabel, rangeCaption, resultLabel } from '@steadwell/domain/labs';
import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button, ListGroup, ListRow, Sheet } from '@/components';
import { dotted, formatDate } from '@/core/format';

import { CriticalNotice } from '../CriticalNotice';
import { SendForReview } from './SendForReview';
import type { OwnDay } from './useOwnDays';

export function DaySheet({
  day,
  onClose,
}: {
  readonly day: OwnDay;
  readonly onClose: () => void;
}): ReactElement {
  const [isSending, setIsSending] = useState(false);
  const open = (link: Href): void => {
    onClose();
    router.push(link);
  };
  const footer = !isSending && day.unsentIds.length > 0 && (
    <Button variant="tinted" label="Send for review" onPress={() => setIsSending(true)} />
  );
  return (
    <Sheet visible title={formatDate(day.date)} onClose={onClose} footer={footer}>
      <CriticalNotice values={day.values} />
      {isSending ? (
        <SendForReview days={[day]} onSent={onClose} />
      ) : (
        <ListGroup>
          {day.values.map(({ biomarker: row }) => (
            <ListRow
              key={row.id}
              title={row.name}
              subtitle={dotted(row.flag && flagLabel(row), rangeCaption(row))}
              value={resultLabel(row)}
              onPress={() => open(`/values/edit?id=${row.id}`)}
            />
          ))}
          <ListRow
            icon="add"
            title="Add to this date"
            onPress={() => open(`/values/edit?date=${day.date}`)}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
