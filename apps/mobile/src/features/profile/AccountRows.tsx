import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Banner, Button, ListGroup, ListRow, Sheet, SwitchRow, Text } from '@/components';
import { describeError, isUnreachable } from '@/core/errors';
import { useSignOut } from '@/hooks/useSignOut';
import { deleteAccount } from '@/state/session';

import { AccountDownloadSheet } from './AccountDownloadSheet';

const NO_ANSWER = 'No connection, so we can’t tell whether your account was deleted. Try again to make sure.';

interface DeleteAccountSheetProps {
  readonly onClose: () => void;
  readonly onDownload: () => void;
}

function DeleteAccountSheet({ onClose, onDownload }: DeleteAccountSheetProps): ReactElement {
  const deletion = useMutation({ mutationFn: deleteAccount });
  // The button rises under the finger that opened the sheet, so a double tap must not reach it.
  const [isUnderstood, setIsUnderstood] = useState(false);
  // A request that got no answer may have gone through, so keeping the account can't be promised after one.
  const isUnanswered = isUnreachable(deletion.error);
  const buttons = (
    <>
      <Button
        label="Delete everything"
        variant="danger"
        disabled={!isUnderstood}
        busy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button
        label={isUnanswered ? 'Leave it for now' : 'Keep my account'}
        variant="plain"
        disabled={deletion.isPending}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet
      visible
      title="Delete your account?"
      onClose={() => deletion.isPending || onClose()}
      footer={buttons}
    >
      <Text>
        This removes your goals, plan, measurements, notes, documents and lab results from the server, and
        from each of your devices when it is next online.
      </Text>
      {deletion.isIdle && (
        <Banner
          tone="caution"
          message="First save what you want to keep."
          action={{ label: 'Download everything', onPress: onDownload }}
        />
      )}
      <SwitchRow
        label="I understand that this can’t be undone"
        value={isUnderstood}
        onChange={setIsUnderstood}
      />
      {deletion.isError && (
        <Banner tone="error" message={isUnanswered ? NO_ANSWER : describeError(deletion.error)} />
      )}
    </Sheet>
  );
}

export function AccountRows(): ReactElement {
  const askAndSignOut = useSignOut();
  const [sheet, setSheet] = useState<'download' | 'delete' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <>
      <ListGroup>
        <ListRow icon="phone-portrait-outline" title="Devices" onPress={() => router.push('/devices')} />
        <ListRow icon="download-outline" title="Download everything" onPress={() => setSheet('download')} />
        <ListRow icon="log-out-outline" tone="neutral" title="Sign out" onPress={askAndSignOut} />
        <ListRow
          icon="trash-outline"
          tone="error"
          title="Delete account"
          onPress={() => setSheet('delete')}
        />
      </ListGroup>
      <AccountDownloadSheet visible={sheet === 'download'} onClose={close} />
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} onDownload={() => setSheet('download')} />}
    </>
  );
}
