import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useRecords } from '@/state/records';

import type { Bound } from './Fields';
import { SelectInput } from './PickerInputs';

/** Links a record to one of the goals, or to none. Draws nothing while there is no goal to choose. */
export function GoalField<Values extends FieldValues, Output>(
  props: Bound<Values, Output>,
): ReactElement | null {
  const { field } = useController(props);
  const options = useRecords('goals')
    .records.filter((goal) => goal.status !== 'archived' || goal.id === field.value)
    .map((goal) => ({ value: goal.id, label: goal.title }))
    .sort((a, b) => a.label.localeCompare(b.label));
  if (options.length === 0) return null;
  return (
    <SelectInput
      label="Goal"
      noneLabel="No goal"
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
