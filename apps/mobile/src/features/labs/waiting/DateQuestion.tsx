import type { LabResult } from '@steadwell/domain/labs';
import type { CalendarDate } from '@steadwell/domain/records';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Banner, Button, Card, ChipGroup, Text } from '@/components';
import { DateInput } from '@/components/form';
import { describeError } from '@/core/errors';
import { formatDate } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { answerSampleDate } from '@/state/labResults';

/** Asked only where the report prints no date, or one that can be read in two ways. */
export function DateQuestion({ result: { id, undated } }: { readonly result: LabResult }): ReactElement {
  const [date, setDate] = useState<CalendarDate | null>(null);
  const today = useToday();
  const answer = useMutation({ mutationFn: (sampleDate: CalendarDate) => answerSampleDate(id, sampleDate) });
  const options = (undated?.choices ?? []).map((value) => ({ value, label: formatDate(value) }));
  const isFuture = date !== null && date > today;
  return (
    <Card>
      <Text variant="heading" role="heading">
        When was this sample taken?
      </Text>
      <Text color="textSecondary">
        {options.length > 0
          ? 'The date on the report can be read in two ways.'
          : 'We found no sample date on the report.'}
      </Text>
      {options.length > 0 && (
        <ChipGroup label="The printed date" options={options} value={date} onChange={setDate} />
      )}
      <DateInput
        label="Sample date"
        value={date}
        onChange={setDate}
        max={today}
        error={isFuture ? 'The sample date can’t be in the future.' : undefined}
      />
      {answer.error && <Banner tone="error" message={describeError(answer.error)} />}
      <Button
        label="Save the date"
        disabled={date === null || isFuture}
        busy={answer.isPending}
        onPress={() => date && answer.mutate(date)}
      />
    </Card>
  );
}
