import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import {
  Banner,
  Button,
  confirm,
  ListGroup,
  ListRow,
  Sheet,
  showFailure,
  showToast,
  SwitchRow,
  Text,
} from '@/components';
import { describeError } from '@/core/errors';
import { formatCount } from '@/core/format';
import { deleteAccount, signOut } from '@/state/session';
import { useUnsentCount } from '@/state/unsent';

function confirmSignOut(unsentCount: number): Promise<boolean> {
  if (unsentCount === 0) {
    return confirm({
      title: 'Sign out?',
      message: 'Reminders stop on this device. Your records stay in your account.',
      confirmLabel: 'Sign out',
    });
  }
  return confirm({
    title: `${formatCount(unsentCount, 'change has', 'changes have')} not been sent`,
    message: 'What has not reached your account is lost if you sign out now. Connect first to keep it.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    destructive: true,
  });
}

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
  const unsentCount = useUnsentCount();
  const [isDeleting, setIsDeleting] = useState(false);

  async function askAndSignOut(): Promise<void> {
    if (await confirmSignOut(unsentCount)) await signOut();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title="Sign out"
          onPress={() => askAndSignOut().catch(showFailure)}
        />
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
