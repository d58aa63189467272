import { RemovableField } from '@/components/form/RemovableField';
import { MAX_OPTIONS, MIN_OPTIONS, QUESTION_KINDS } from '@steadwell/domain/content';
import { DOMAIN_LABELS } from '@steadwell/domain/health';
import { HEALTH_DOMAINS } from '@steadwell/domain/records';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { Button, Card, Disclosure, Divider, optionsOf, Row } from '@/components';
import { ChipsField, NumberField, SelectField, TextField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';

import { blankOption, type QuestionnaireControl } from './forms';

const KINDS = optionsOf(QUESTION_KINDS, {
  single: 'Single choice',
  multi: 'Multiple choice',
  scale: 'Scale',
});
const DOMAINS = optionsOf(HEALTH_DOMAINS, DOMAIN_LABELS);

interface FieldsProps {
  readonly control: QuestionnaireControl;
  readonly index: number;
  readonly onRemove?: () => void;
}

function OptionFields({
  control,
  question,
  index,
  onRemove,
}: FieldsProps & { readonly question: number }): ReactElement {
  const name = `questions.${question}.options.${index}` as const;
  return (
    <>
      <Divider />
      <RemovableField label={`Remove answer ${index + 1}`} onRemove={onRemove}>
        <TextField control={control} name={`${name}.label`} label={`Answer ${index + 1}`} />
      </RemovableField>
      <FieldPair minWidth={120}>
        <SelectField
          control={control}
          name={`${name}.domain`}
          label="Domain"
          options={DOMAINS}
          noneLabel={index > 0 ? 'As answer 1' : undefined}
        />
        <NumberField control={control} name={`${name}.points`} label="Points" />
      </FieldPair>
    </>
  );
}

export function QuestionFields({ control, index, onRemove }: FieldsProps): ReactElement {
  const name = `questions.${index}` as const;
  const text = useWatch({ control, name: `${name}.text` });
  const { fields, append, remove } = useFieldArray({ control, name: `${name}.options` });
  const hasError = Boolean(useFormState({ control, name }).errors.questions?.[index]);

  return (
    <Disclosure title={`Question ${index + 1}`} summary={text} initiallyOpen={!text} forceOpen={hasError}>
      <Card role="group" aria-label={`Question ${index + 1}`}>
        <TextField control={control} name={`${name}.text`} label="Question text" />
        <ChipsField
          control={control}
          name={`${name}.kind`}
          label="Kind"
          hint="Healthier answers earn more points"
          options={KINDS}
        />
        {fields.map((field, position) => (
          <OptionFields
            key={field.id}
            control={control}
            question={index}
            index={position}
            onRemove={fields.length > MIN_OPTIONS ? () => remove(position) : undefined}
          />
        ))}
        <Row wrap>
          {fields.length < MAX_OPTIONS && (
            <Button
              label="Add answer"
              icon="add"
              variant="tinted"
              compact
              onPress={() => append(blankOption(fields.length))}
            />
          )}
          {onRemove && <Button label="Remove question" variant="danger" compact onPress={onRemove} />}
        </Row>
      </Card>
    </Disclosure>
  );
}
