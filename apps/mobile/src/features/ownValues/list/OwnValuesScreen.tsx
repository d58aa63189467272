import { type ReactElement, useState } from 'react';

import { EmptyState, ListRow, SectionLabel, Sheet, SkeletonList } from '@/components';
import { ListScreen } from '@/components/screen/ListScreen';
import { formatCount, formatDate } from '@/core/format';

import { OtherWaysIn } from '../OtherWaysIn';
import { DaySheet } from './DaySheet';
import { Imports } from './Imports';
import { SendForReview } from './SendForReview';
import { useOwnDays } from './useOwnDays';

const NO_VALUES = (
  <EmptyState
    icon="create-outline"
    title="No lab values of your own"
    message="Results that you type or import are on your trends at once. Those that a specialist has reviewed are under Lab results."
  />
);

export function OwnValuesScreen(): ReactElement {
  const { days, loaded } = useOwnDays();
  const [openDate, setOpenDate] = useState<string | null>(null);
  const [isSendingAll, setIsSendingAll] = useState(false);
  const openDay = days.find(({ date }) => date === openDate);
  const unsent = days.filter(({ unsentIds }) => unsentIds.length > 0);
  const sendAll = { label: 'Send all for review', onPress: (): void => setIsSendingAll(true) };
  return (
    <>
      <ListScreen
        title="Entered by you"
        backTo="/labs"
        header={
          <>
            <Imports />
            {days.length > 0 && (
              <SectionLabel title="By date" action={unsent.length > 1 ? sendAll : undefined} />
            )}
          </>
        }
        data={days}
        keyExtractor={({ date }) => date}
        renderItem={({ date, values, waiting }) => (
          <ListRow
            card
            title={formatDate(date)}
            subtitle={values.map(({ biomarker }) => biomarker.name).join(', ')}
            value={waiting > 0 ? `${waiting} in review` : formatCount(values.length, 'value')}
            maxLines={2}
            onPress={() => setOpenDate(date)}
          />
        )}
        empty={loaded ? NO_VALUES : <SkeletonList />}
        footer={<OtherWaysIn />}
      />
      {/* Unmounted at once: iOS can't present the editor while a sheet is still sliding away. */}
      {openDay && <DaySheet day={openDay} onClose={() => setOpenDate(null)} />}
      {isSendingAll && (
        <Sheet visible title="Send for review" onClose={() => setIsSendingAll(false)}>
          <SendForReview days={unsent} onSent={() => setIsSendingAll(false)} />
        </Sheet>
      )}
    </>
  );
}
