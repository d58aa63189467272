import { METRIC_LABELS, METRIC_UNITS, type Series } from '@steadwell/domain/measurements';
import { builtInMetric, WELLBEING_SCORES } from '@steadwell/domain/records';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, Row } from '@/components';
import { ChipsField, NumberField, QuantityField, TextField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';

import { GlucoseFields } from './GlucoseFields';
import type { ReadingForm } from './readingForm';

const SCORE_OPTIONS = WELLBEING_SCORES.map((score) => ({ value: String(score), label: String(score) }));
const FIGURE_WIDTH = 120;

interface ReadingFieldsProps {
  readonly form: ReadingForm;
  /** Metrics logged before. The person's own are offered, so that a name and unit are typed only once. */
  readonly known: readonly Series[];
  readonly autoFocus: boolean;
}

function CustomFields({ form: { control, setValue }, known, autoFocus }: ReadingFieldsProps): ReactElement {
  const own = known.filter(({ metric }) => !builtInMetric(metric));

  function fillFrom({ metric, unit }: Series): void {
    setValue('metric', metric, { shouldValidate: true });
    setValue('unit', unit);
  }

  return (
    <>
      {own.length > 0 && (
        <Row wrap>
          {own.map((series) => (
            <Chip
              key={series.key}
              icon="time-outline"
              label={series.unit ? `${series.label}, ${series.unit}` : series.label}
              onPress={() => fillFrom(series)}
            />
          ))}
        </Row>
      )}
      <TextField control={control} name="metric" label="What you measured" placeholder="Peak flow, waist…" />
      <FieldPair minWidth={FIGURE_WIDTH}>
        <NumberField control={control} name="value" label="Value" signed autoFocus={autoFocus} />
        <TextField control={control} name="unit" label="Unit" autoCapitalize="none" autoCorrect={false} />
      </FieldPair>
    </>
  );
}

export function ReadingFields(props: ReadingFieldsProps): ReactElement {
  const { autoFocus, form } = props;
  const { control } = form;
  const choice = useWatch({ control, name: 'choice' });

  switch (choice) {
    case 'blood_pressure':
      return (
        <FieldPair minWidth={FIGURE_WIDTH}>
          <NumberField
            control={control}
            name="value"
            label="Systolic"
            hint="The upper number"
            unit="mmHg"
            integer
            autoFocus={autoFocus}
          />
          <NumberField
            control={control}
            name="value2"
            label="Diastolic"
            hint="The lower number"
            unit="mmHg"
            integer
          />
        </FieldPair>
      );
    case 'weight':
    case 'temperature':
      return (
        <QuantityField
          key={choice}
          control={control}
          name={choice}
          label={METRIC_LABELS[choice]}
          autoFocus={autoFocus}
        />
      );
    case 'glucose':
      return <GlucoseFields form={form} autoFocus={autoFocus} />;
    case 'pulse':
    case 'oxygen_saturation':
      return (
        <NumberField
          control={control}
          name="value"
          label={METRIC_LABELS[choice]}
          unit={METRIC_UNITS[choice]}
          integer
          autoFocus={autoFocus}
        />
      );
    case 'wellbeing':
      return (
        <ChipsField
          control={control}
          name="value"
          label="How do you feel?"
          hint="1 is very unwell, and 5 is very well."
          options={SCORE_OPTIONS}
        />
      );
    case 'custom':
      return <CustomFields {...props} />;
  }
}
