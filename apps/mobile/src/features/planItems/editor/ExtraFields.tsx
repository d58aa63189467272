import { placeOfZone } from '@steadwell/domain/plan';
import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';

import { Card, Disclosure } from '@/components';
import { FieldError, NumberField, SwitchField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { TextBox } from '@/components/form/TextBox';
import { dotted } from '@/core/format';

import { recurs } from '../schedule';
import { AmountFields } from './AmountFields';
import { distinctDoses, unitsText } from './doseValues';
import type { ItemFieldsProps } from './itemForm';
import { TaperFields } from './TaperFields';

function SupplyCard({ form: { control }, values }: ItemFieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'units' });
  const doses = distinctDoses(values);
  const hint = values.repeat === 'asNeeded' ? 'when a few doses are left' : 'a week before it runs out';
  return (
    <Card>
      <SwitchField
        control={control}
        name="countsSupply"
        label="Count my supply"
        hint={`Get a reminder ${hint}.`}
      />
      {values.countsSupply && (
        <FieldPair minWidth={120}>
          <NumberField control={control} name="supplyCount" label="Amount left" hint="Tablets, puffs or ml" />
          {doses.map((dose, index) => (
            <TextBox
              key={index}
              label={doses.length > 1 && dose ? `Used for ${dose}` : 'Used per dose'}
              keyboardType="decimal-pad"
              value={unitsText(values, dose)}
              onChange={(typed) =>
                field.onChange([{ dose, typed }, ...values.units.filter((each) => each.dose !== dose)])
              }
            />
          ))}
        </FieldPair>
      )}
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
    </Card>
  );
}

function LimitsCard({ form: { control } }: ItemFieldsProps): ReactElement {
  return (
    <Card>
      <FieldPair minWidth={120}>
        <NumberField control={control} name="minGapHours" label="Least gap" unit="hours" hint="Optional" />
        <NumberField
          control={control}
          name="maxPerDay"
          label="Most in 24 hours"
          unit="doses"
          hint="Optional"
          integer
        />
      </FieldPair>
    </Card>
  );
}

export function ExtraFields(props: ItemFieldsProps): ReactElement {
  const { form, values } = props;
  const { control } = form;
  const { errors } = useFormState({ control });
  const isMedicine = values.type === 'medication';
  const varies = values.hasTaper || values.variesByTime || values.variesByWeekday;
  const hasTimes = values.repeat !== 'asNeeded';
  const hasLimits = values.minGapHours !== '' || values.maxPerDay !== '';
  const { taper, doses, supplyCount, units, minGapHours, maxPerDay } = errors;
  return (
    <Disclosure
      title="More options"
      summary={dotted(
        !hasTimes && 'Limits',
        isMedicine && 'Changing dose',
        isMedicine && 'Supply',
        hasTimes && 'Travel',
      )}
      initiallyOpen={
        varies || hasLimits || values.asksAmount || values.countsSupply || values.staysOnHomeClock
      }
      forceOpen={Boolean(taper ?? doses ?? supplyCount ?? units ?? minGapHours ?? maxPerDay)}
    >
      {!hasTimes && <LimitsCard {...props} />}
      {(isMedicine || (varies && recurs(values))) && (
        <Card>
          <AmountFields {...props} />
          {recurs(values) && <TaperFields {...props} />}
          {isMedicine && (
            <SwitchField
              control={control}
              name="asksAmount"
              label="Enter the amount when I take it"
              hint="As with insulin."
            />
          )}
        </Card>
      )}
      {isMedicine && <SupplyCard {...props} />}
      {hasTimes && (
        <Card>
          <SwitchField
            control={control}
            name="staysOnHomeClock"
            label={`Stay on ${placeOfZone(values.homeZone)} time`}
            hint="When you travel, keep the usual gaps. Otherwise the times follow your phone’s clock."
          />
        </Card>
      )}
    </Disclosure>
  );
}
