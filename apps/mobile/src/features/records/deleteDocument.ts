import { choose } from '@/components';
import { deleteLabResult } from '@/features/labs';
import { saveChanges } from '@/state/records';

const TITLE = 'Delete this document?';

const PLAIN_QUESTION = {
  title: TITLE,
  message: 'Its file is removed from all your devices.',
  choices: [{ value: 'document', label: 'Delete', destructive: true }],
} as const;

const LAB_QUESTION = {
  title: TITLE,
  message: 'A lab result was read from it. If you keep the result, its values stay in your trends.',
  choices: [
    { value: 'document', label: 'Delete document only', destructive: true },
    { value: 'both', label: 'Delete both', destructive: true },
  ],
} as const;

/** Asks first, and resolves to whether the document was deleted. */
export async function askAndDeleteDocument(
  documentId: string,
  labResultId: string | undefined,
): Promise<boolean> {
  const answer = await choose<'document' | 'both'>(labResultId ? LAB_QUESTION : PLAIN_QUESTION);
  if (answer === null) return false;
  // The result goes first: that needs a connection, and without one nothing is deleted.
  if (labResultId && answer === 'both') await deleteLabResult(labResultId);
  await saveChanges([{ kind: 'documents', remove: documentId }]);
  return true;
}
