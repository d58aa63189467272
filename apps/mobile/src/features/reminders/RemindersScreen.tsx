import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Banner, Button, Card, Screen, SectionLabel, SkeletonList, SwitchRow } from '@/components';
import { attempt } from '@/components/overlay/attempt';
import { goBack } from '@/core/navigation';
import type { ReminderPermissions } from '@/services/reminders/reminderScheduler';
import {
  changeChoices,
  refreshReminders,
  sendTestAlert,
  TEST_ALERT_SECONDS,
  useReminders,
} from '@/state/reminders';

import { settingsRemedy } from './checks';
import { FailureBanner } from './FailureBanner';
import { ReminderCheck } from './ReminderCheck';
import { UpcomingAlerts } from './UpcomingAlerts';

function test(): void {
  void attempt(sendTestAlert(), `A test alert will ring in ${TEST_ALERT_SECONDS} seconds.`);
}

/** Null until the alerts have been worked out, which would look like none until then. */
function useCheckedPermissions(): ReminderPermissions | null {
  return useReminders(({ lastPass, permissions }) => lastPass && permissions);
}

function CheckAndTest(): ReactElement {
  const permissions = useCheckedPermissions();
  const failed = useReminders((reminders) => reminders.failed);
  if (!permissions) return failed ? <FailureBanner /> : <SkeletonList rows={3} />;
  return (
    <>
      <ReminderCheck permissions={permissions} />
      {permissions.notifications === 'granted' && (
        <Button label="Send a test alert" icon="paper-plane-outline" variant="tinted" onPress={test} />
      )}
    </>
  );
}

function Privacy(): ReactElement {
  const hideNames = useReminders((reminders) => reminders.hideNames);
  const isExposed = useReminders(({ permissions }) => permissions?.readableWhenLocked);
  return (
    <>
      <SectionLabel title="Privacy" />
      <Card>
        <SwitchRow
          label="Never name medicines"
          hint="Alerts then say only that something is due, even on an unlocked phone or a watch."
          value={hideNames}
          onChange={(value) => void attempt(changeChoices(() => ({ hideNames: value })))}
        />
      </Card>
      {isExposed && !hideNames && (
        <Banner
          icon="lock-closed-outline"
          title="Names are left out"
          message="This phone shows alerts in full while it is locked. To have names, set Show Previews to When Unlocked for Steadwell."
          action={settingsRemedy('notifications')}
        />
      )}
    </>
  );
}

/** With `?first=1` it is the check alone, as it opens after a phone's first reminder. */
export function RemindersScreen(): ReactElement {
  const { first } = useLocalSearchParams<{ first?: string }>();
  const willRing = useCheckedPermissions()?.notifications === 'granted';
  useEffect(() => void refreshReminders(), []);

  if (first) {
    return (
      <Screen
        title="Will reminders ring?"
        subtitle="Check once. This stays under Profile → Reminders."
        footer={<Button label="Done" onPress={() => goBack()} />}
      >
        <CheckAndTest />
      </Screen>
    );
  }
  return (
    <Screen title="Reminders" backTo="/profile">
      <CheckAndTest />
      {willRing && <SectionLabel title="Next alerts" />}
      {willRing && <UpcomingAlerts />}
      <Privacy />
    </Screen>
  );
}
