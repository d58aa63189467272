import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Banner, Button, ListGroup, ListRow, Sheet, showToast, SwitchRow, Text } from '@/components';
import { describeError } from '@/core/errors';
import { useSignOut } from '@/hooks/useSignOut';
import { deleteAccount } from '@/state/session';

function DeleteAccountSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast('Your account has been deleted'),
  });
  // The button rises under the finger that opened the sheet, so a double tap must not reach it.
  const [isUnderstood, setIsUnderstood] = useState(false);
  const buttons = (
    <>
      <Button
        label="Delete everything"
        variant="danger"
        disabled={!isUnderstood}
        busy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button label="Keep my account" variant="plain" onPress={onClose} />
    </>
  );
  return (
    <Sheet visible title="Delete your account?" onClose={onClose} footer={buttons}>
      <Text>
        This removes your goals, plan, measurements, notes, documents and lab results from the server, and
        signs you out on every device.
      </Text>
      <Banner tone="caution" message="First share any document that you want to keep." />
      <SwitchRow
        label="I understand that this can’t be undone"
        value={isUnderstood}
        onChange={setIsUnderstood}
      />
      {deletion.isError && <Banner tone="error" message={describeError(deletion.error)} />}
    </Sheet>
  );
}

export function AccountRows(): ReactElement {
  const askAndSignOut = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow icon="log-out-outline" tone="neutral" title="Sign out" onPress={askAndSignOut} />
        <ListRow
          icon="trash-outline"
          tone="error"
          title="Delete account"
          onPress={() => setIsDeleting(true)}
        />
      </ListGroup>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </>
  );
}
