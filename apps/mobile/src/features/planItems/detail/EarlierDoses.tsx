import { type Course, dateOfDay, decisionRecord, earlierDoses, isMedicine } from '@steadwell/domain/plan';
import { type ReactElement, useState } from 'react';

import { Button, MultiChipGroup, Row, Sheet, Text } from '@/components';
import { attempt } from '@/components/overlay/attempt';
import { formatCount, formatDay, formatWallTime } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { savePlanRecords, usePlanHistory } from '@/state/plan';

const DOSES_PER_PAGE = 14;

interface EarlierDosesProps {
  readonly course: Course;
}

function EarlierDosesSheet({
  course,
  onClose,
}: EarlierDosesProps & { readonly onClose: () => void }): ReactElement {
  const today = useToday();
  const [count, setCount] = useState(DOSES_PER_PAGE);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const found = earlierDoses(course, usePlanClock(), count + 1);
  const doses = found.slice(0, count);
  const chosen = doses.filter(({ id }) => chosenIds.includes(id));
  const counted = formatCount(chosen.length, 'dose');

  async function record(): Promise<void> {
    const actions = chosen.map((dose) => decisionRecord(dose, 'done', new Date(), new Date(dose.dueAt)));
    if (await attempt(savePlanRecords({ actions }), `${counted} recorded`)) onClose();
  }

  return (
    <Sheet
      visible
      title="Earlier doses"
      onClose={onClose}
      footer={
        <Button
          label={chosen.length > 0 ? `Record ${counted} as taken` : 'Record as taken'}
          disabled={chosen.length === 0}
          onPress={record}
        />
      }
    >
      <Text color="textSecondary">
        Choose those that you took before you added {course.item.title}. The others never count as missed.
      </Text>
      <MultiChipGroup
        label="Doses taken"
        options={doses.map(({ id, day, time }) => ({
          value: id,
          label: `${formatDay(day, today)}, ${formatWallTime(time)}`,
        }))}
        value={chosenIds}
        onChange={setChosenIds}
      />
      <Row wrap>
        <Button
          compact
          variant="tinted"
          label="Choose all"
          onPress={() => setChosenIds(doses.map(({ id }) => id))}
        />
        {found.length > count && (
          <Button
            compact
            variant="plain"
            label="Show earlier"
            onPress={() => setCount(count + DOSES_PER_PAGE)}
          />
        )}
      </Row>
    </Sheet>
  );
}

/** For a medicine that was started before it was entered. */
export function EarlierDoses({ course }: EarlierDosesProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const [clock, today] = [usePlanClock(), useToday()];
  const [latest] = isMedicine(course) ? earlierDoses(course, clock, 1) : [];
  const dates = latest ? { from: dateOfDay(course.earlier.firstDay), to: latest.date } : { from: today };
  if (!usePlanHistory(dates, [course]) || !latest) return null;
  return (
    <>
      <Button
        variant="plain"
        icon="time-outline"
        label="Record earlier doses"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <EarlierDosesSheet course={course} onClose={() => setIsOpen(false)} />}
    </>
  );
}
