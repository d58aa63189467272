import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, type IconName } from '@/components';
import { describeDelay } from '@/core/errors';
import { formatCount } from '@/core/format';
import { useOnline } from '@/state/connection';
import { useSyncStatus } from '@/state/sync';
import { useUploads } from '@/state/uploads';

function useStatusLine(): { icon: IconName; text: string } {
  const online = useOnline();
  const isStalled = useSyncStatus(({ failures }) => failures > 0);
  const delay = useSyncStatus(({ lastError }) => describeDelay(lastError));
  const hasSynced = useSyncStatus(({ lastSyncedAt }) => lastSyncedAt !== null);
  const uploads = useUploads();
  const unsent = useSyncStatus(({ unsentCount }) => unsentCount) + uploads.length;
  const refused =
    useSyncStatus(({ rejected }) => rejected.length) +
    uploads.filter(({ status }) => status === 'failed').length;

  if (!online || isStalled) {
    const cause = online ? (delay ?? 'Can’t reach the server') : 'Offline';
    const text = unsent > 0 ? `${cause} · ${formatCount(unsent, 'change')} saved on this device` : cause;
    return { icon: 'cloud-offline-outline', text };
  }
  if (!hasSynced || unsent > refused) return { icon: 'sync-outline', text: 'Syncing…' };
  if (refused > 0)
    return { icon: 'alert-circle-outline', text: `${formatCount(refused, 'change')} not synced` };
  return { icon: 'cloud-done-outline', text: 'Everything is synced' };
}

/** One quiet line. A routine check for news doesn't change it. */
export function SyncStatus({ justify = 'center' }: { justify?: 'center' | 'flex-start' }): ReactElement {
  const { icon, text } = useStatusLine();
  return (
    <Row justify={justify}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
