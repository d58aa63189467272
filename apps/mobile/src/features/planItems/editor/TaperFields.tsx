import { MAX_TAPER_STEPS } from '@steadwell/domain/records';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { Button, Row, SwitchRow } from '@/components';
import { NumberField, TextField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';

import { EMPTY_STEP } from './doseValues';
import type { ItemFieldsProps } from './itemForm';

function Steps({ form: { control } }: ItemFieldsProps): ReactElement {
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

export function TaperFields(props: ItemFieldsProps): ReactElement {
  const { setValue } = props.form;
  const { hasTaper, taper, details } = props.values;

  function toggle(isOn: boolean): void {
    setValue('hasTaper', isOn, { shouldDirty: true });
    if (isOn && !taper[0]?.dose) setValue('taper.0.dose', details);
    if (!isOn && !details) setValue('details', taper[0]?.dose ?? '');
  }

  const hint = hasTaper ? 'It ends after the last step.' : 'For tapering off or building up.';
  return (
    <>
      <SwitchRow label="Change the dose in steps" hint={hint} value={hasTaper} onChange={toggle} />
      {hasTaper && <Steps {...props} />}
    </>
  );
}
