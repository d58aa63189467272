import { METRIC_LABELS } from '@steadwell/domain/measurements';
import { ITEM_TYPE_LABELS } from '@steadwell/domain/plan';
import { BUILT_IN_METRICS, PLAN_ITEM_TYPES } from '@steadwell/domain/records';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button, Card, Disclosure, optionsOf } from '@/components';
import { NumberField, SelectField, TextField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { ScheduleFields } from '@/features/planItems/schedule';

import type { TemplateControl } from './forms';

const TYPES = optionsOf(PLAN_ITEM_TYPES, ITEM_TYPE_LABELS);
const METRICS = optionsOf(BUILT_IN_METRICS, METRIC_LABELS);

interface TemplateItemFieldsProps {
  readonly control: TemplateControl;
  readonly index: number;
  readonly onRemove?: () => void;
}

export function TemplateItemFields({ control, index, onRemove }: TemplateItemFieldsProps): ReactElement {
  const name = `items.${index}` as const;
  const values = useWatch({ control, name });
  const { title, type } = values;
  const hasError = Boolean(useFormState({ control, name }).errors.items?.[index]);
  const firstDay = (
    <NumberField
      control={control}
      name={`${name}.firstDay`}
      label={values.repeat === 'once' ? 'Day' : 'First day'}
      hint="The plan starts with day 1"
      integer
    />
  );

  return (
    <Disclosure title={`Item ${index + 1}`} summary={title} initiallyOpen={!title} forceOpen={hasError}>
      <Card role="group" aria-label={`Item ${index + 1}`}>
        <TextField control={control} name={`${name}.title`} label="Name" />
        <SelectField control={control} name={`${name}.type`} label="Type" options={TYPES} />
        {type === 'measurement' && (
          <SelectField
            control={control}
            name={`${name}.metric`}
            label="Measures"
            options={METRICS}
            noneLabel="What the name says"
          />
        )}
        <TextField control={control} name={`${name}.details`} label="Dose or details" multiline />
        <ScheduleFields
          control={control}
          pathOf={(field) => `${name}.${field}` as const}
          values={values}
          isMedicine={type === 'medication'}
          onlyDay={firstDay}
          span={
            <FieldPair minWidth={120}>
              {firstDay}
              <NumberField
                control={control}
                name={`${name}.lastDay`}
                label="Last day"
                hint="Leave empty for no end"
                integer
              />
            </FieldPair>
          }
        />
        {onRemove && <Button label="Remove item" variant="danger" compact onPress={onRemove} />}
      </Card>
    </Disclosure>
  );
}
