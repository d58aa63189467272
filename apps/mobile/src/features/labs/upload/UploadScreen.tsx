import { ALREADY_UPLOADED, type UnreadPage } from '@steadwell/domain/labs';
import type { CalendarDate, MedicalDocument } from '@steadwell/domain/records';
import { type Href, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { Banner, ListRow, Screen, showToast } from '@/components';
import { SubmitButton } from '@/components/form';
import { formatList } from '@/core/format';
import { newId } from '@/core/ids';
import { goBack } from '@/core/navigation';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import { useHandedFiles } from '@/hooks/useHandedFiles';
import { interpretDocuments } from '@/state/labResults';
import { editProfile, healthProfile } from '@/state/profile';
import { useRecord } from '@/state/records';
import { queueUpload } from '@/state/uploads';

import { ReportFiles } from './ReportFiles';
import { ProfileOffer, WhoSeesWhat } from './Sharing';
import { UploadExtras } from './UploadExtras';
import { labDetails, uploadRequests, uploadSchema, type UploadValues } from './uploadForm';

const FRAME = { title: 'Upload a lab report', kind: 'editor', backTo: '/labs' } as const;

interface UploadFormProps {
  /** A document from Records, in place of new files. */
  readonly document?: MedicalDocument;
  readonly goalId?: string;
  readonly replaces?: string;
}

async function sendDocument(values: UploadValues, { id: documentId }: MedicalDocument): Promise<Href> {
  const receipt = await interpretDocuments({ ...labDetails(values), id: newId(), documentId });
  if (receipt.alreadyUploaded) showToast(ALREADY_UPLOADED);
  return `/labs/${receipt.id}`;
}

/** Resolves with the screen on which the upload can be followed. */
async function sendFiles(values: UploadValues, today: CalendarDate): Promise<Href> {
  const requests = uploadRequests(values, today);
  const ids = [];
  for (const request of requests) ids.push(await queueUpload(request));
  const batchId = requests[0]?.labRequest?.batchId;
  return batchId ? `/labs/batch/${batchId}` : `/labs/${ids[0]}`;
}

/** Says what the new files stand in for, where that is only some pages of a report. */
function Retaking({ pages }: { readonly pages: readonly UnreadPage[] }): ReactElement {
  const named = `${pages.length > 1 ? 'pages' : 'page'} ${formatList(pages.map(({ page }) => `${page}`))}`;
  return (
    <Banner
      icon="document-outline"
      title={`Add ${named} again`}
      message="The rest of your report stays as it is."
    />
  );
}

function wasAskedToShare(): boolean {
  return typeof healthProfile().sharesWithReviewer === 'boolean';
}

function UploadForm({ document, goalId, replaces }: UploadFormProps): ReactElement {
  const today = useToday();
  const handed = useHandedFiles();
  const { unreadPages = [] } = useRecord('lab-results', replaces).record ?? {};
  const isRetake = unreadPages.length > 0;
  const [isFirst] = useState(() => !wasAskedToShare());
  const { form, submission, leave } = useEditor({
    name: `lab-upload/${document?.id ?? replaces ?? 'new'}`,
    schema: uploadSchema(today, !document),
    start: {
      files: handed,
      sampleDate: null,
      goalId: goalId ?? null,
      replaces: replaces ?? null,
      fasting: null,
      pregnant: false,
      comment: '',
    },
    record: null,
    hasOtherEdits: handed.length > 0,
    save: async (values) => {
      // A switch that was offered and left off is an answer too.
      if (!isRetake && !wasAskedToShare()) await editProfile({ sharesWithReviewer: false });
      const href = await (document ? sendDocument(values, document) : sendFiles(values, today));
      leave(() => (replaces ? goBack(`/labs/${replaces}`) : router.replace(href)));
    },
  });
  const { control } = form;
  const files = useController({ control, name: 'files' });

  return (
    <Screen {...FRAME} footer={<SubmitButton submission={submission} label={document ? 'Send' : 'Upload'} />}>
      {isRetake && <Retaking pages={unreadPages} />}
      {document ? (
        <ListRow card icon="document-text-outline" title={document.title} subtitle="From your Records" />
      ) : (
        <ReportFiles
          files={files.field.value}
          onChange={files.field.onChange}
          error={files.fieldState.error?.message}
        />
      )}
      {!isRetake && (
        <>
          <UploadExtras control={control} offersSharing={!isFirst} />
          <ProfileOffer isFirst={isFirst} />
          <WhoSeesWhat />
        </>
      )}
    </Screen>
  );
}

export function UploadScreen(): ReactElement {
  const { goalId, documentId, replaces } = useLocalSearchParams<{
    goalId?: string;
    documentId?: string;
    replaces?: string;
  }>();
  const { record: document, loaded } = useRecord('documents', documentId);
  // A result keeps the id of its goal after that goal is deleted.
  const { record: goal } = useRecord('goals', goalId ?? document?.goalId);
  if (documentId !== undefined && !loaded) return <Screen {...FRAME} />;
  return <UploadForm document={document} goalId={goal?.id} replaces={replaces} />;
}
