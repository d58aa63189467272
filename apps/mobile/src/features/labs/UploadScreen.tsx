import { zodResolver } from '@hookform/resolvers/zod';
import { ALREADY_UPLOADED } from '@steadwell/domain/labs';
import { currentMedicines, medicineLabel } from '@steadwell/domain/plan';
import { idSchema, type MedicalDocument } from '@steadwell/domain/records';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ListRow, Screen, showToast, Text } from '@/components';
import { DateField, SubmitButton } from '@/components/form';
import { newId } from '@/core/ids';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePlanClock } from '@/hooks/usePlanClock';
import { useSubmit } from '@/hooks/useSubmit';
import { interpretDocuments } from '@/state/labResults';
import { usePlan } from '@/state/plan';
import { useRecord } from '@/state/records';
import { queueUpload } from '@/state/uploads';

import { ReportFiles } from './ReportFiles';
import { UploadExtras } from './UploadExtras';
import { labDetails, reportDocuments, type UploadInput, uploadSchema, type UploadValues } from './uploadForm';

const FRAME = { title: 'Upload a lab report', kind: 'editor', backTo: '/labs' } as const;

interface UploadFormProps {
  /** A document from Records, in place of new files. */
  readonly document?: MedicalDocument;
  readonly goalId?: string;
}

/** Resolves with the id under which the result can be followed. */
async function send(
  values: UploadValues,
  medicines: readonly string[],
  document?: MedicalDocument,
): Promise<string> {
  const labRequest = labDetails(values, medicines);
  if (!document) return queueUpload({ documents: reportDocuments(values), labRequest });
  const receipt = await interpretDocuments({ ...labRequest, id: newId(), documentId: document.id });
  if (receipt.alreadyUploaded) showToast(ALREADY_UPLOADED);
  return receipt.id;
}

function UploadForm({ document, goalId }: UploadFormProps): ReactElement {
  const today = useToday();
  const clock = usePlanClock();
  const medicines = currentMedicines(usePlan().plan, clock).map((course) => medicineLabel(course, clock));
  const form = useForm<UploadInput, unknown, UploadValues>({
    resolver: zodResolver(uploadSchema(today, !document)),
    defaultValues: {
      files: [],
      // Today would be a poor default: a date left wrong puts every value at the wrong place in its trend.
      sampleDate: null,
      goalId: goalId ?? document?.goalId ?? null,
      fasting: null,
      pregnant: false,
      shareMedicines: false,
      comment: '',
    },
  });
  const { control } = form;
  const { field: files, fieldState } = useController({ control, name: 'files' });
  const leave = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async (values) => {
    const id = await send(values, medicines, document);
    leave(() => router.replace(`/labs/${id}`));
  });

  return (
    <Screen {...FRAME} footer={<SubmitButton submission={submission} label={document ? 'Send' : 'Upload'} />}>
      {document ? (
        <ListRow card icon="document-text-outline" title={document.title} subtitle="From your Records" />
      ) : (
        <ReportFiles files={files.value} onChange={files.onChange} error={fieldState.error?.message} />
      )}
      <DateField
        control={control}
        name="sampleDate"
        label="Sample date"
        hint="The day the sample was taken."
        max={today}
      />
      <UploadExtras control={control} medicines={medicines} />
      <Text variant="caption">
        The specialist sees this report, your age and sex, what you add here and your earlier lab values. They
        see nothing else in your records.
      </Text>
    </Screen>
  );
}

export function UploadScreen(): ReactElement {
  const { goalId, documentId } = useLocalSearchParams<{ goalId?: string; documentId?: string }>();
  const { record: document, loaded } = useRecord('documents', documentId);
  if (documentId !== undefined && !loaded) return <Screen {...FRAME} />;
  return <UploadForm document={document} goalId={idSchema.safeParse(goalId).data} />;
}
