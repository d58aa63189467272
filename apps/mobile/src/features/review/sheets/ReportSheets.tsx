import {
  type ReviewChange,
  reviewerNoteSchema,
  summarySchema,
  URGENCIES,
  URGENCY_LABELS,
} from '@steadwell/domain/labs';
import { calendarDateSchema } from '@steadwell/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Banner, Icon, ListGroup, ListRow, Sheet, Text } from '@/components';
import { DateField, TextField } from '@/components/form';
import { EditSheet } from '@/features/labs/EditSheet';
import { useKeys } from '@/features/labs/useKeys';
import { useToday } from '@/hooks/useClock';
import { useEditForm } from '@/hooks/useEditor';

import { useDesk } from '../desk/deskContext';
import { blankAsNull } from './rowForm';

const summaryFormSchema = z.object({ summary: blankAsNull.pipe(summarySchema.nullable()) });
const noteFormSchema = z.object({ note: blankAsNull.pipe(reviewerNoteSchema.nullable()) });
const dateFormSchema = z.object({ sampleDate: calendarDateSchema });

interface SheetSteps {
  readonly close: () => void;
  readonly saveAndClose: (change: ReviewChange) => Promise<void>;
}

export function useSheetSteps(): SheetSteps {
  const { edit, openSheet } = useDesk();
  const close = (): void => openSheet(null);
  return { close, saveAndClose: (change) => edit(change).then(close) };
}

export function SummarySheet(): ReactElement {
  const { id, summary } = useDesk().review;
  const { close, saveAndClose } = useSheetSteps();
  const editor = useEditForm({
    name: `review/${id}/summary`,
    schema: summaryFormSchema,
    start: { summary },
    record: null,
    save: (values) => saveAndClose(values),
  });
  const { control, formState } = editor.form;
  return (
    <EditSheet title="Edit the summary" editor={editor} onClose={close}>
      {summary !== formState.defaultValues?.summary && !editor.submission.isBusy && (
        <Banner tone="caution" title="The summary was changed meanwhile" message={summary} />
      )}
      <TextField
        control={control}
        name="summary"
        label="Summary"
        hint="Clear it to get the draft back. To add something of your own, write a note instead."
        multiline
        autoFocus
        style={styles.summary}
      />
    </EditSheet>
  );
}

export function NoteSheet({ rowId }: { readonly rowId?: string }): ReactElement {
  const { review } = useDesk();
  const { close, saveAndClose } = useSheetSteps();
  const row = review.biomarkers.find(({ id }) => id === rowId);
  const editor = useEditForm({
    name: `review/${rowId ?? review.id}/note`,
    schema: noteFormSchema,
    start: { note: (row ?? review).note ?? '' },
    record: null,
    save: ({ note }) => saveAndClose(row ? { biomarkers: [{ id: row.id, note }] } : { note }),
  });
  return (
    <EditSheet title={row ? `Note on ${row.name}` : 'Note on this report'} editor={editor} onClose={close}>
      <TextField
        control={editor.form.control}
        name="note"
        label="Your note"
        hint="The patient sees it as your own words, beside the drafted text."
        multiline
        autoFocus
      />
    </EditSheet>
  );
}

export function SampleDateSheet(): ReactElement {
  const { id, sampleDate, doubts } = useDesk().review;
  const { close, saveAndClose } = useSheetSteps();
  const editor = useEditForm({
    name: `review/${id}/date`,
    schema: dateFormSchema,
    start: { sampleDate: doubts.some(({ kind }) => kind === 'undated') ? '' : sampleDate },
    record: null,
    save: (values) => saveAndClose(values),
  });
  return (
    <EditSheet title="Change the date" editor={editor} onClose={close}>
      <DateField control={editor.form.control} name="sampleDate" label="Sample date" max={useToday()} />
    </EditSheet>
  );
}

export function UrgencySheet(): ReactElement {
  const { review, change, openSheet } = useDesk();
  const choices = URGENCIES.map((urgency) => ({
    urgency,
    choose: (): void => {
      openSheet(null);
      change({ urgency });
    },
  }));
  useKeys(({ key }) => choices[Number(key) - 1]?.choose);
  return (
    <Sheet visible title="How soon should the patient act?" onClose={() => openSheet(null)}>
      <ListGroup>
        {choices.map(({ urgency, choose }, index) => (
          <ListRow
            key={urgency}
            title={`${index + 1}. ${URGENCY_LABELS[urgency]}`}
            subtitle={urgency === review.suggestedUrgency ? 'What the rules say' : null}
            trailing={urgency === review.urgency ? <Icon name="checkmark" color="action" /> : undefined}
            onPress={choose}
          />
        ))}
      </ListGroup>
      <Text variant="caption">
        All drafted texts follow your choice. It lapses if a later correction makes the results graver.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: 240 } });
