import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components';

export function MissingGoal(): ReactElement {
  return (
    <Screen title="Goal" backTo="/goals">
      <EmptyState
        icon="flag-outline"
        title="This goal is not here"
        message="It may have been deleted on another device."
        action={{ label: 'See your goals', onPress: () => router.dismissTo('/goals') }}
      />
    </Screen>
  );
}
