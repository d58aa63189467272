import { sendBackSchema } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, Row, showToast, Text } from '@/components';
import { TextField } from '@/components/form';
import { EditSheet } from '@/features/labs/EditSheet';
import { useEditForm } from '@/hooks/useEditor';

import { useDesk } from '../desk/deskContext';

const USUAL_REASONS = {
  Blurred: 'The photo is too blurred to read. Please take it again, in good light.',
  'Cut off': 'Part of the report is missing. Please send every page, with all four corners in view.',
  'Someone else’s': 'This report seems to be someone else’s. Please send only your own.',
  'Not a lab report': 'This is not a lab report. You can keep it in Records.',
};

function toggled(typed: string, reason: string): string {
  return (
    typed.includes(reason) ? typed.replace(reason, '').replace('  ', ' ') : `${typed} ${reason}`
  ).trim();
}

export function SendBackSheet({ onDone }: { readonly onDone: () => void }): ReactElement {
  const { review, take, openSheet } = useDesk();
  const editor = useEditForm({
    name: `review/${review.id}/send-back`,
    schema: sendBackSchema,
    start: { reason: '' },
    record: null,
    save: async (body) => {
      await take({ action: 'send-back', body });
      openSheet(null);
      onDone();
      showToast('Sent back to the patient');
    },
  });
  const { control, setValue } = editor.form;
  const typed = useWatch({ control, name: 'reason' });

  return (
    <EditSheet
      title="Send the file back"
      submitLabel="Send back"
      editor={editor}
      onClose={() => openSheet(null)}
    >
      <Text color="textSecondary">
        The patient sees your reason and none of the values, and is asked for another file.
      </Text>
      <Row wrap>
        {Object.entries(USUAL_REASONS).map(([label, reason]) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            selected={typed.includes(reason)}
            onPress={() => setValue('reason', toggled(typed, reason), { shouldDirty: true })}
          />
        ))}
      </Row>
      <TextField control={control} name="reason" label="Reason" multiline />
    </EditSheet>
  );
}
