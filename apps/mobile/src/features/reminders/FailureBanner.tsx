import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { refreshReminders } from '@/state/reminders';

export function FailureBanner(): ReactElement {
  return (
    <Banner
      tone="error"
      title="Some reminders could not be set"
      message="Until this is gone, check Today for what is due."
      action={{ label: 'Try again', onPress: () => void refreshReminders() }}
    />
  );
}
