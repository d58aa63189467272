import type { Device } from '@steadwell/domain/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import {
  Badge,
  Button,
  confirm,
  ListGroup,
  ListRow,
  Screen,
  showFailure,
  showToast,
  Text,
} from '@/components';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { formatMoment } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { signOutDevice, useDevices } from '@/state/access';

function DeviceRow({ device }: { readonly device: Device }): ReactElement {
  const today = useToday();
  const name = device.name || 'Unnamed device';
  const signingOut = useMutation({
    mutationFn: () => signOutDevice(device.id),
    onSuccess: () => showToast('That device is signed out'),
    onError: (error) => showFailure(error),
  });

  async function askAndSignOut(): Promise<void> {
    const isWanted = await confirm({
      title: `Sign out ${name}?`,
      message:
        'It loses access at once. When it is next online it erases your records, its reminders and anything that it has not sent.',
      confirmLabel: 'Sign it out',
      destructive: true,
    });
    if (isWanted) signingOut.mutate();
  }

  if (device.current) return <ListRow title={name} trailing={<Badge label="This device" tone="good" />} />;
  return (
    <ListRow
      title={name}
      subtitle={`Last used: ${formatMoment(device.lastUsedAt, today)}\nSigned in: ${formatMoment(device.signedInAt, today)}`}
      trailing={
        <Button
          label="Sign out"
          aria-label={`Sign out ${name}`}
          variant="outlined"
          compact
          busy={signingOut.isPending}
          onPress={askAndSignOut}
        />
      }
    />
  );
}

export function DevicesScreen(): ReactElement {
  const devices = useDevices();
  return (
    <Screen title="Devices" backTo="/profile">
      <Text color="textSecondary">Sign out any device that you have lost or don’t know.</Text>
      {devices.data ? (
        <ListGroup>
          {devices.data.map((device) => (
            <DeviceRow key={device.id} device={device} />
          ))}
        </ListGroup>
      ) : (
        <QueryPlaceholder query={devices} />
      )}
    </Screen>
  );
}
