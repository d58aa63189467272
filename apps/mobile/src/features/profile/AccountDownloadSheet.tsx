import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner, Button, Sheet, Text } from '@/components';
import { describeError } from '@/core/errors';
import { formatCount } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { downloadEverything } from '@/state/accountExport';
import { useSyncStatus } from '@/state/sync';
import { useUploadQueue } from '@/state/uploads';

interface AccountDownloadSheetProps {
  readonly visible: boolean;
  readonly onClose: () => void;
}

/** It stays mounted while closed, so that a download under way isn't started a second time. */
export function AccountDownloadSheet({ visible, onClose }: AccountDownloadSheetProps): ReactElement {
  const today = useToday();
  const unsentCount =
    useSyncStatus((status) => status.unsentCount) + useUploadQueue((queue) => queue.uploads.length);
  const download = useMutation({
    mutationFn: () => downloadEverything(today),
    onSuccess: () => visible && onClose(),
  });
  const button = <Button label="Download" busy={download.isPending} onPress={() => download.mutate()} />;
  return (
    <Sheet visible={visible} title="Download everything" onClose={onClose} footer={button}>
      <Text>
        You get one ZIP file with your documents, and with your plan, measurements, notes and lab results as
        spreadsheets. It isn’t encrypted, so keep it somewhere safe.
      </Text>
      {unsentCount > 0 && (
        <Banner
          tone="caution"
          message={`${formatCount(unsentCount, 'change has', 'changes have')} not reached your account yet, and may be missing from it.`}
        />
      )}
      {download.isError && <Banner tone="error" message={describeError(download.error)} />}
    </Sheet>
  );
}
