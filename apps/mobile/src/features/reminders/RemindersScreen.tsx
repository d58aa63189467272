import { FOLLOW_UP_MINUTES } from '@steadwell/domain/reminders';
import { useEffect, type ReactElement } from 'react';

import {
  Banner,
  Button,
  Card,
  Column,
  IconTile,
  Row,
  Screen,
  SectionLabel,
  SkeletonList,
  SwitchRow,
  Text,
} from '@/components';
import { attempt } from '@/components/overlay/attempt';
import {
  changeChoices,
  refreshReminders,
  sendTestAlert,
  TEST_ALERT_SECONDS,
  useReminders,
} from '@/state/reminders';

import { WHEN_THEY_RING } from './platformWording';
import { ProblemBanner, settingsAction } from './ProblemBanner';
import { UpcomingAlerts } from './UpcomingAlerts';

function test(): void {
  void attempt(sendTestAlert(), `A test alert will ring in ${TEST_ALERT_SECONDS} seconds.`);
}

function AllowedCard(): ReactElement {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile name="notifications" tone="good" />
        <Column gap="xs" grow>
          <Text variant="heading">Reminders are on</Text>
          <Text color="textSecondary">
            {WHEN_THEY_RING} A medicine that you haven’t ticked rings once more, {FOLLOW_UP_MINUTES} minutes
            after it was due.
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function RemindersScreen(): ReactElement {
  const notifications = useReminders(({ permissions }) => permissions?.notifications);
  const hideNames = useReminders((reminders) => reminders.hideNames);
  const isExposed = useReminders(({ permissions }) => permissions?.readableWhenLocked);
  useEffect(() => void refreshReminders(), []);

  return (
    <Screen title="Reminders" backTo="/profile">
      <ProblemBanner />
      {notifications === 'granted' && <AllowedCard />}
      <Button label="Send a test alert" icon="paper-plane-outline" variant="tinted" onPress={test} />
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
          action={settingsAction('notifications')}
        />
      )}
      <SectionLabel title="Next alerts" />
      {notifications === undefined ? <SkeletonList rows={3} /> : <UpcomingAlerts />}
    </Screen>
  );
}
