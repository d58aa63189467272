import type { Goal } from '@steadwell/domain/records';
import type { ReactElement } from 'react';

import { ChipGroup, type Option } from '@/components';
import { DateInput } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { Segments } from '@/components/Segments';
import { useToday } from '@/hooks/useClock';

import type { PeriodKind, StatsPeriod } from './usePeriod';

const PERIODS: readonly Option<PeriodKind>[] = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 'all', label: 'All time' },
  { value: 'custom', label: 'Custom' },
];

export function PeriodFilter({ period }: { readonly period: StatsPeriod }): ReactElement {
  const { kind, range, errors, setKind, setRange } = period;
  const today = useToday();
  const dateInput = (end: 'from' | 'to', label: string): ReactElement => (
    <DateInput
      label={label}
      value={range[end]}
      max={today}
      error={errors?.[end]}
      onChange={(date) => date && setRange({ ...range, [end]: date })}
    />
  );
  return (
    <>
      <Segments label="Period" options={PERIODS} value={kind} onChange={setKind} />
      {kind === 'custom' && (
        <FieldPair>
          {dateInput('from', 'From')}
          {dateInput('to', 'To')}
        </FieldPair>
      )}
    </>
  );
}

interface GoalFilterProps {
  readonly goals: readonly Goal[];
  readonly goalId: string | null;
  readonly onChange: (goalId: string | null) => void;
  /** The goal that the screen was opened for leads the line, so that it is in view. */
  readonly leadingId: string | undefined;
}

export function GoalFilter({ goals, goalId, onChange, leadingId }: GoalFilterProps): ReactElement | null {
  if (goals.length === 0) return null;
  const rank = ({ id, status }: Goal): number => 2 * Number(id === leadingId) + Number(status === 'active');
  const options = [...goals]
    .sort((a, b) => rank(b) - rank(a) || a.title.localeCompare(b.title))
    .map(({ id, title }) => ({ value: id, label: title }));
  return (
    <ChipGroup
      scroll
      label="Goal"
      options={[{ value: null, label: 'All goals' }, ...options]}
      value={goalId}
      onChange={onChange}
    />
  );
}
