import { FLAG_LABELS, FLAGS, type ReviewRow } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { optionsOf, Text } from '@/components';
import { ChipsField, NumberField, SwitchField, TextField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';

import { derivedFlag, type RowInput, type RowValues } from './rowForm';

const FLAG_OPTIONS = [...optionsOf(FLAGS, FLAG_LABELS), { value: null, label: 'Not rated' }];
const FIELD_MIN_WIDTH = 110;
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function ResultFields({
  control,
  row,
}: {
  readonly control: Control<RowInput, unknown, RowValues>;
  readonly row: ReviewRow | undefined;
}): ReactElement {
  const typed = useWatch({ control });
  const flag = derivedFlag(typed, row);
  return (
    <>
      <FieldPair minWidth={FIELD_MIN_WIDTH}>
        {/* A number pad has no < or >. */}
        <TextField
          {...AS_TYPED}
          control={control}
          name="result"
          label="Result"
          keyboardType={typed.inWords ? 'default' : 'numbers-and-punctuation'}
        />
        <TextField {...AS_TYPED} control={control} name="unit" label="Unit" />
      </FieldPair>
      {typed.inWords ? (
        <TextField control={control} name="refText" label="Expected result" placeholder="Negative" />
      ) : (
        <FieldPair minWidth={FIELD_MIN_WIDTH}>
          <NumberField signed control={control} name="refLow" label="Lower limit" />
          <NumberField signed control={control} name="refHigh" label="Upper limit" />
        </FieldPair>
      )}
      {flag === null ? (
        <ChipsField
          control={control}
          name="flag"
          label="Flag"
          hint="No numbers decide this one. Unless you choose, it is judged against the expected result, if there is one."
          options={FLAG_OPTIONS}
        />
      ) : (
        <Text variant="caption" aria-live="polite">{`Flag from these numbers: ${FLAG_LABELS[flag]}`}</Text>
      )}
      <SwitchField control={control} name="inWords" label="The result is in words" />
    </>
  );
}
