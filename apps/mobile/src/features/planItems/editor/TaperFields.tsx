import { MAX_TAPER_STEPS } from '@steadwell/domain/records';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { Button, Row } from '@/components';
import { NumberField, TextField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';

import type { ItemFieldsProps } from './itemForm';
import { EMPTY_STEP, usesSupply } from './itemValues';

export function TaperFields({ form: { control }, values }: ItemFieldsProps): ReactElement {
  const { fields: steps, append, remove } = useFieldArray({ control, name: 'taper' });
  return (
    <>
      {steps.map(({ id }, index) => (
        <FieldPair key={id} minWidth={95}>
          <TextField
            control={control}
            name={`taper.${index}.dose`}
            label={`Step ${index + 1} dose`}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <NumberField
            control={control}
            name={`taper.${index}.days`}
            label="For"
            aria-label={`Step ${index + 1} days`}
            unit="days"
            integer
          />
          {usesSupply(values) && (
            <NumberField
              control={control}
              name={`taper.${index}.units`}
              label="Used per dose"
              aria-label={`Step ${index + 1} used per dose`}
            />
          )}
        </FieldPair>
      ))}
      <Row wrap>
        <Button
          compact
          variant="tinted"
          icon="add"
          label="Add a step"
          disabled={steps.length >= MAX_TAPER_STEPS}
          onPress={() => append(EMPTY_STEP)}
        />
        {steps.length > 1 && (
          <Button compact variant="plain" label="Remove last step" onPress={() => remove(steps.length - 1)} />
        )}
      </Row>
    </>
  );
}
