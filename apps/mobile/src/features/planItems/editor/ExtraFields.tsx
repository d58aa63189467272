import { placeOfZone } from '@steadwell/domain/plan';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Card, Disclosure, SwitchRow } from '@/components';
import { NumberField, SwitchField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { dotted, formatDate } from '@/core/format';
import { useToday } from '@/hooks/useClock';

import type { ItemFieldsProps } from './itemForm';
import { recurs, usesTaper } from './itemValues';
import { TaperFields } from './TaperFields';

function TaperCard(props: ItemFieldsProps): ReactElement {
  const { setValue, formState } = props.form;
  const { hasTaper, taper, details, startDate, repeat } = props.values;
  const today = useToday();

  function toggle(isOn: boolean): void {
    setValue('hasTaper', isOn, { shouldDirty: true });
    if (!isOn || formState.defaultValues?.hasTaper) return;
    if (!taper[0]?.dose) setValue('taper.0.dose', details);
    // Counted from the day a long course began, the steps would be over before they started.
    const isOldStart = startDate === formState.defaultValues?.startDate && (startDate ?? '') < today;
    if (isOldStart && (repeat === 'daily' || repeat === 'weekdays')) setValue('startDate', today);
  }

  const hint =
    hasTaper && startDate
      ? `Step 1 starts on ${formatDate(startDate)}. It ends after the last step.`
      : 'For tapering off or building up.';
  return (
    <Card>
      <SwitchRow label="Change the dose in steps" hint={hint} value={hasTaper} onChange={toggle} />
      {hasTaper && <TaperFields {...props} />}
    </Card>
  );
}

function SupplyCard({ form: { control }, values }: ItemFieldsProps): ReactElement {
  return (
    <Card>
      <SwitchField
        control={control}
        name="countsSupply"
        label="Count my supply"
        hint="Get a reminder a week before it runs out."
      />
      {values.countsSupply && (
        <FieldPair minWidth={120}>
          <NumberField control={control} name="supplyCount" label="Amount left" hint="Tablets, puffs or ml" />
          {!usesTaper(values) && <NumberField control={control} name="unitsPerDose" label="Used per dose" />}
        </FieldPair>
      )}
    </Card>
  );
}

export function ReminderFields({ form: { control }, values }: ItemFieldsProps): ReactElement {
  return (
    <Card>
      <SwitchField control={control} name="reminderOn" label="Remind me" />
      {values.reminderOn && (
        <NumberField
          control={control}
          name="reminderMinutesBefore"
          label="Minutes before"
          hint="Up to 120. With 0 it rings on time."
          integer
          selectTextOnFocus
        />
      )}
    </Card>
  );
}

export function ExtraFields(props: ItemFieldsProps): ReactElement {
  const { form, values } = props;
  const { errors } = useFormState({ control: form.control });
  const isMedicine = values.type === 'medication';
  const offersTaper = recurs(values) && (isMedicine || values.hasTaper);
  const hasTimes = values.repeat !== 'asNeeded';
  return (
    <Disclosure
      title="More options"
      summary={dotted(offersTaper && 'Changing dose', isMedicine && 'Supply', hasTimes && 'Travel')}
      initiallyOpen={values.hasTaper || values.countsSupply || values.staysOnHomeClock}
      forceOpen={Boolean(errors.taper ?? errors.supplyCount ?? errors.unitsPerDose)}
    >
      {offersTaper && <TaperCard {...props} />}
      {isMedicine && <SupplyCard {...props} />}
      {hasTimes && (
        <Card>
          <SwitchField
            control={form.control}
            name="staysOnHomeClock"
            label={`Stay on ${placeOfZone(values.homeZone)} time`}
            hint="When you travel, keep the usual gaps. Otherwise the times follow your phone’s clock."
          />
        </Card>
      )}
    </Disclosure>
  );
}
