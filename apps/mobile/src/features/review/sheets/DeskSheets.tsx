import type { NewMessage } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';

import { showToast } from '@/components';
import { ThreadSheet } from '@/features/labs/thread/ThreadSheet';

import { useDesk } from '../desk/deskContext';
import { KeysSheet } from './KeysSheet';
import { LogSheet } from './LogSheet';
import { NoteSheet, SampleDateSheet, SummarySheet, UrgencySheet } from './ReportSheets';
import { RowSheet } from './RowSheet';
import { SendBackSheet } from './SendBackSheet';

/** `onDone` follows a step that takes the report off the reviewer's hands. */
export function DeskSheets({ onDone }: { readonly onDone: () => void }): ReactElement | null {
  const { review, sheet, openSheet, take } = useDesk();

  async function write(body: NewMessage): Promise<void> {
    await take({ action: 'messages', body });
    openSheet(null);
    if (review.work === 'question') onDone();
    showToast('Sent to the patient');
  }

  switch (sheet?.name) {
    case 'row':
      return <RowSheet rowId={sheet.rowId} page={sheet.page} />;
    case 'note':
      return <NoteSheet rowId={sheet.rowId} />;
    case 'summary':
      return <SummarySheet />;
    case 'urgency':
      return <UrgencySheet />;
    case 'date':
      return <SampleDateSheet />;
    case 'sendBack':
      return <SendBackSheet onDone={onDone} />;
    case 'thread':
      return <ThreadSheet result={review} side="reviewer" onSend={write} onClose={() => openSheet(null)} />;
    case 'log':
      return <LogSheet />;
    case 'keys':
      return <KeysSheet onClose={() => openSheet(null)} />;
    case undefined:
      return null;
  }
}
