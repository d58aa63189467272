import { choose } from '@/components';
import { deleteLabResult } from '@/features/labs';
import { saveChanges } from '@/state/records';

type Answer = 'document' | 'all';

function ask(resultCount: number): Promise<Answer | null> {
  const title = 'Delete this document?';
  if (resultCount === 0) {
    const message = 'Its file is removed from all your devices.';
    return choose({ title, message, choices: [{ value: 'document', label: 'Delete', destructive: true }] });
  }
  const isOne = resultCount === 1;
  return choose<Answer>({
    title,
    message: isOne
      ? 'A lab result was read from it. If you keep the result, its values stay in your trends.'
      : `${resultCount} lab results were read from it. If you keep them, their values stay in your trends.`,
    choices: [
      { value: 'document', label: 'Delete document only', destructive: true },
      { value: 'all', label: isOne ? 'Delete both' : 'Delete the results too', destructive: true },
    ],
  });
}

/** Asks first, and resolves to whether the document was deleted. */
export async function askAndDeleteDocument(
  documentId: string,
  labResults: readonly { readonly id: string }[],
): Promise<boolean> {
  const answer = await ask(labResults.length);
  if (answer === null) return false;
  // The results go first: that needs a connection, and without one nothing is deleted.
  if (answer === 'all') for (const { id } of labResults) await deleteLabResult(id);
  await saveChanges([{ kind: 'documents', remove: documentId }]);
  return true;
}
