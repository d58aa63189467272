import { MAX_QUESTIONS } from '@steadwell/domain/content';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { Button, Card, SectionLabel } from '@/components';
import { SwitchField, TextField } from '@/components/form';

import { ContentEditor } from './ContentEditor';
import {
  blankQuestion,
  type QuestionnaireControl,
  questionnaireFormSchema,
  toQuestionnaireForm,
} from './forms';
import { QuestionFields } from './QuestionFields';

function QuestionnaireFields({ control }: { readonly control: QuestionnaireControl }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'questions' });

  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <SectionLabel title="Questions" />
      {fields.map((field, index) => (
        <QuestionFields
          key={field.id}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_QUESTIONS && (
        <Button label="Add question" icon="add" variant="tinted" onPress={() => append(blankQuestion())} />
      )}
      <Card>
        <SwitchField
          control={control}
          name="published"
          label="Published"
          hint="Answers already given never change"
        />
      </Card>
    </>
  );
}

export function QuestionnaireEditorScreen(): ReactElement {
  return (
    <ContentEditor
      kind="questionnaires"
      noun="questionnaire"
      schema={questionnaireFormSchema}
      toValues={toQuestionnaireForm}
      Fields={QuestionnaireFields}
    />
  );
}
