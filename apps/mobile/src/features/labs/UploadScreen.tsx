import { zodResolver } from '@hookform/resolvers/zod';
import { ALREADY_UPLOADED } from '@steadwell/domain/labs';
import { currentMedicines, medicineLabel } from '@steadwell/domain/plan';
import type { MedicalDocument } from '@steadwell/domain/records';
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
import { useSession } from '@/state/session';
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

/** Many ranges depend on age and sex, and nothing else in the app asks for them. */
function MissingDetails(): ReactElement | null {
  const profile = useSession((session) => session.profile);
  const missing = [!profile?.birthDate && 'age', !profile?.sex && 'sex'].filter(Boolean);
  if (missing.length === 0) return null;
  return (
    <ListRow
      card
      icon="person-outline"
      title={`Add your ${missing.join(' and ')}`}
      subtitle="Optional. It helps the specialist judge your results."
      onPress={() => router.push('/profile/edit')}
    />
  );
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
      goalId: goalId ?? null,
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
      <MissingDetails />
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
  // A result keeps the id of its goal after that goal is deleted.
  const { record: goal } = useRecord('goals', goalId ?? document?.goalId);
  if (documentId !== undefined && !loaded) return <Screen {...FRAME} />;
  return <UploadForm document={document} goalId={goal?.id} />;
}
