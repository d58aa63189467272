import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { Banner, ListRow, Sheet, SwitchRow, Text } from '@/components';
import { describeError } from '@/core/errors';
import { switchAppLock, useAppLock } from '@/state/appLock';

const HIDDEN = `Steadwell is also hidden in the app switcher${Platform.OS === 'android' ? ' and in screenshots' : ''}.`;

export function AppLockRow(): ReactElement {
  const isOn = useAppLock((lock) => lock.isOn === true);
  const [isOpen, setIsOpen] = useState(false);
  const change = useMutation({ mutationFn: (value: boolean) => switchAppLock(value), networkMode: 'always' });
  return (
    <>
      <ListRow
        icon="lock-closed-outline"
        title="App lock"
        value={isOn ? 'On' : 'Off'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="App lock" onClose={() => setIsOpen(false)}>
        <SwitchRow
          label="Lock Steadwell"
          hint="Asks for your face, fingerprint or the phone’s passcode after a minute away."
          value={isOn}
          onChange={(value) => change.mutate(value)}
        />
        {change.isError && <Banner tone="error" message={describeError(change.error)} />}
        <Text variant="caption">
          {HIDDEN} Reminders ring as usual, and Taken, Skip and Snooze need no unlocking.
        </Text>
      </Sheet>
    </>
  );
}
