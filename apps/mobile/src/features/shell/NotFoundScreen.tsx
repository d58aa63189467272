import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Page not found" hideTitle>
      <EmptyState
        icon="compass-outline"
        title="This page doesn’t exist"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Today', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
