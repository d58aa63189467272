import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  Card,
  Column,
  ListGroup,
  ListRow,
  Row,
  Screen,
  SectionLabel,
  SideTile,
  Text,
  textScaleLimit,
} from '@/components';
import { AppLockRow } from '@/features/appLock/AppLockRow';
import { FirstPullBanner, SyncBanners, SyncStatus } from '@/features/sync';
import { HAS_PHONE_LOCK } from '@/services/phoneLock';
import { useSession } from '@/state/session';

import { AccountRows } from './AccountRows';
import { DetailRows } from './DetailRows';
import { ThemeRow } from './ThemeRow';

function SpecialistSection(): ReactElement {
  return (
    <>
      <SectionLabel title="Specialist" />
      <ListGroup>
        <ListRow
          icon="file-tray-full-outline"
          title="Review queue"
          subtitle="Lab results that wait for approval"
          onPress={() => router.push('/review')}
        />
        <ListRow
          icon="library-outline"
          title="Publishing"
          subtitle="Expert plans and questionnaires"
          onPress={() => router.push('/publishing')}
        />
      </ListGroup>
    </>
  );
}

export function ProfileScreen(): ReactElement | null {
  const profile = useSession((session) => session.profile);
  if (!profile) return null;
  return (
    <Screen kind="tab" title="Profile">
      <Card>
        <Row gap="md">
          <SideTile name="person" size={48} />
          <Column gap="xs" grow>
            <Text variant="heading" maxFontSizeMultiplier={textScaleLimit.title}>
              {profile.email}
            </Text>
            <SyncStatus justify="flex-start" />
          </Column>
        </Row>
      </Card>
      <SyncBanners />
      <FirstPullBanner />
      {profile.needsAuthenticator && (
        <ListRow
          card
          icon="key-outline"
          title="Specialist sign-in"
          subtitle="Patients’ reports need your authenticator"
          onPress={() => router.push('/authenticator')}
        />
      )}
      {profile.role === 'reviewer' && <SpecialistSection />}

      <SectionLabel title="Health profile" />
      <DetailRows />

      <SectionLabel title="App" />
      <ListGroup>
        <ListRow
          icon="notifications-outline"
          title="Reminders"
          subtitle="Check that they ring, and see the next ones"
          onPress={() => router.push('/reminders')}
        />
        <ListRow
          icon="stats-chart-outline"
          title="Stats & reports"
          subtitle="Adherence, charts and a PDF for your doctor"
          onPress={() => router.push('/stats')}
        />
        <ListRow
          icon="options-outline"
          title="Units and formats"
          subtitle="Weight, glucose, clock, dates and paper"
          onPress={() => router.push('/units')}
        />
        <ThemeRow />
        {HAS_PHONE_LOCK && <AppLockRow />}
        <ListRow
          icon="information-circle-outline"
          title="About Steadwell"
          onPress={() => router.push('/about')}
        />
      </ListGroup>

      <SectionLabel title="Account" />
      <AccountRows />
    </Screen>
  );
}
