import { allowedUnits, entryByCode, scaleOf } from '@steadwell/catalogue/biomarkers';
import { unitLabel } from '@steadwell/domain/labs';
import { OWN_TEXT_LIMITS } from '@steadwell/domain/records';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Disclosure } from '@/components';
import { ChipsField, DateField, NumberField, TextField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { EARLIEST_DATE } from '@/core/pastDate';
import { useToday } from '@/hooks/useClock';

import { takesWords, type TypedOwnValue, type ValueForm } from './valueForm';

const SIGNS = [
  { value: null, label: 'None' },
  { value: '<', label: '< Less than' },
  { value: '>', label: '> More than' },
  { value: '<=', label: '≤ At most' },
  { value: '>=', label: '≥ At least' },
];

const FASTING = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: 'Not sure' },
];

interface FieldsProps {
  readonly control: Control<ValueForm, unknown, TypedOwnValue>;
}

function UnitField({ control }: FieldsProps): ReactElement | null {
  const [code, unit] = useWatch({ control, name: ['code', 'unit'] });
  const known = entryByCode(code ?? '');
  if (!known) {
    return (
      <TextField
        control={control}
        name="unit"
        label="Unit"
        autoCapitalize="none"
        maxLength={OWN_TEXT_LIMITS.unit}
      />
    );
  }
  // A file's own spelling stands in for the catalogue's.
  const chosen = unit === null ? undefined : scaleOf(known, unit)?.unit;
  const units = [...new Set([...allowedUnits(known), chosen ?? known.unit])];
  if (units.join() === '') return null;
  const options = units.map((each) => ({
    value: each === chosen ? unit : each,
    label: unitLabel(each) || 'None',
  }));
  return <ChipsField control={control} name="unit" label="Unit" options={options} />;
}

export function ValueFields({ control }: FieldsProps): ReactElement {
  const [code, comparator] = useWatch({ control, name: ['code', 'comparator'] });
  return (
    <>
      {takesWords(code) ? (
        <TextField
          control={control}
          name="result"
          label="Result"
          hint="A number, or words such as Negative"
        />
      ) : (
        <NumberField control={control} name="result" label="Result" signed />
      )}
      <UnitField control={control} />
      <DateField
        control={control}
        name="sampleDate"
        label="Sample date"
        min={EARLIEST_DATE}
        max={useToday()}
      />
      <FieldPair minWidth={120}>
        <NumberField control={control} name="low" label="Range from" placeholder="Optional" signed />
        <NumberField control={control} name="high" label="Range to" placeholder="Optional" signed />
      </FieldPair>
      <Disclosure title="More details" summary="Fasting, or a sign such as <" forceOpen={comparator !== null}>
        <ChipsField control={control} name="fasting" label="Were you fasting?" options={FASTING} />
        <ChipsField control={control} name="comparator" label="Sign before the result" options={SIGNS} />
      </Disclosure>
    </>
  );
}
