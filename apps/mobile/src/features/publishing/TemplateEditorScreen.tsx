import { MAX_TEMPLATE_ITEMS } from '@steadwell/domain/content';
import { GOAL_KIND_LABELS } from '@steadwell/domain/goals';
import { GOAL_KINDS } from '@steadwell/domain/records';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { Button, Card, optionsOf, SectionLabel } from '@/components';
import { SelectField, SwitchField, TextField } from '@/components/form';

import { ContentEditor } from './ContentEditor';
import { BLANK_ITEM, type TemplateControl, templateFormSchema, toTemplateForm } from './forms';
import { TemplateItemFields } from './TemplateItemFields';

const KINDS = optionsOf(GOAL_KINDS, GOAL_KIND_LABELS);

function TemplateFields({ control }: { readonly control: TemplateControl }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });

  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <TextField control={control} name="problem" label="Problem" hint="Plans are listed under this" />
      <TextField control={control} name="summary" label="Summary" multiline />
      <TextField control={control} name="guideline" label="Guideline that it follows" />
      <SelectField control={control} name="goalKind" label="Kind of goal" options={KINDS} />
      <SectionLabel title="Items" />
      {fields.map((field, index) => (
        <TemplateItemFields
          key={field.id}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_TEMPLATE_ITEMS && (
        <Button label="Add item" icon="add" variant="tinted" onPress={() => append(BLANK_ITEM)} />
      )}
      <Card>
        <SwitchField
          control={control}
          name="published"
          label="Published"
          hint="Goals already adopted never change"
        />
      </Card>
    </>
  );
}

export function TemplateEditorScreen(): ReactElement {
  return (
    <ContentEditor
      kind="templates"
      noun="expert plan"
      schema={templateFormSchema}
      toValues={toTemplateForm}
      Fields={TemplateFields}
    />
  );
}
