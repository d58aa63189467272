import { zodResolver } from '@hookform/resolvers/zod';
import { type Review, type SendBack, sendBackSchema, summarySchema } from '@steadwell/domain/labs';
import { calendarDateSchema } from '@steadwell/domain/records';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Banner, Chip, Row, showToast, Text } from '@/components';
import { DateField, TextField } from '@/components/form';
import { goBack } from '@/core/navigation';
import { useToday } from '@/hooks/useClock';

import { FormSheet } from './FormSheet';
import { blankAsNull } from './rowForm';
import { useReviewSteps } from './useReview';

export interface ReportSheetProps {
  readonly review: Review;
  readonly onClose: () => void;
}

const USUAL_REASONS = {
  Blurred: 'The photo is too blurred to read. Please take it again, in good light.',
  'Cut off': 'Part of the report is missing. Please send every page, with all four corners in view.',
  'Not a lab report': 'This is not a lab report. You can keep it in Records.',
};

export function SummarySheet({ review, onClose }: ReportSheetProps): ReactElement {
  const { edit } = useReviewSteps(review);
  const form = useForm({
    resolver: zodResolver(z.object({ summary: blankAsNull.pipe(summarySchema.nullable()) })),
    defaultValues: { summary: review.summary },
  });
  return (
    <FormSheet title="Edit the summary" form={form} onSave={edit} onClose={onClose}>
      {review.summary !== form.formState.defaultValues?.summary && (
        <Banner tone="caution" title="The summary was changed meanwhile" message={review.summary} />
      )}
      <TextField
        control={form.control}
        name="summary"
        label="Summary"
        hint="Clear it to get the draft back."
        multiline
        style={styles.summary}
      />
    </FormSheet>
  );
}

export function SampleDateSheet({ review, onClose }: ReportSheetProps): ReactElement {
  const { edit } = useReviewSteps(review);
  const form = useForm({
    resolver: zodResolver(z.object({ sampleDate: calendarDateSchema })),
    defaultValues: { sampleDate: review.sampleDate },
  });
  return (
    <FormSheet title="Change the date" form={form} onSave={edit} onClose={onClose}>
      <DateField control={form.control} name="sampleDate" label="Sample date" max={useToday()} />
    </FormSheet>
  );
}

export function SendBackSheet({ review, onClose }: ReportSheetProps): ReactElement {
  const { take } = useReviewSteps(review);
  const form = useForm({ resolver: zodResolver(sendBackSchema), defaultValues: { reason: '' } });

  async function sendBack(body: SendBack): Promise<void> {
    await take({ action: 'send-back', body });
    goBack('/review');
    showToast('Sent back to the patient');
  }

  return (
    <FormSheet
      title="Send the file back"
      submitLabel="Send back"
      form={form}
      onSave={sendBack}
      onClose={onClose}
    >
      <Text color="textSecondary">The patient sees your reason, and none of the values.</Text>
      <Row wrap>
        {Object.entries(USUAL_REASONS).map(([label, reason]) => (
          <Chip
            key={label}
            label={label}
            onPress={() =>
              form.setValue('reason', `${form.getValues('reason')} ${reason}`.trim(), {
                shouldValidate: true,
              })
            }
          />
        ))}
      </Row>
      <TextField control={form.control} name="reason" label="Reason" multiline />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: 240 } });
