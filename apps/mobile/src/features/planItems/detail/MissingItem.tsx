import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components';

export function MissingItem(): ReactElement {
  return (
    <Screen title="Plan item">
      <EmptyState
        icon="search-outline"
        title="This item is not in your plan"
        message="It may have been deleted on another device."
        action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
