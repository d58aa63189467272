import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_QUESTIONS, type QuestionnaireDraft } from '@steadwell/domain/content';
import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';

import { Button, Card, SectionLabel } from '@/components';
import { SwitchField, TextField } from '@/components/form';
import { saveContent } from '@/state/content';

import { ContentEditor, ContentLoader, type EditedContent } from './ContentEditor';
import { blankQuestion, type QuestionnaireForm, questionnaireFormSchema, toQuestionnaireForm } from './forms';
import { QuestionFields } from './QuestionFields';

function QuestionnaireEditor({ id, saved }: EditedContent<'questionnaires'>): ReactElement {
  const form = useForm<QuestionnaireForm, unknown, QuestionnaireDraft>({
    resolver: zodResolver(questionnaireFormSchema),
    defaultValues: toQuestionnaireForm(saved),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'questions' });

  return (
    <ContentEditor
      title={saved ? 'Edit questionnaire' : 'New questionnaire'}
      form={form}
      save={(draft) => saveContent('questionnaires', { ...draft, id })}
    >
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
    </ContentEditor>
  );
}

export function QuestionnaireEditorScreen(): ReactElement {
  return <ContentLoader kind="questionnaires" Editor={QuestionnaireEditor} />;
}
