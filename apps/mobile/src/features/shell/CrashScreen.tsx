import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { ErrorState, Screen } from '@/components';
import { ThemeProvider } from '@/components/theme/ThemeProvider';
import { reportError } from '@/services/crashReports';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportError(error), [error]);
  return (
    <ThemeProvider>
      <Screen kind="tab" title="Steadwell">
        <ErrorState
          title="Something went wrong"
          message="Everything that you saved is safe."
          onRetry={retry}
        />
      </Screen>
    </ThemeProvider>
  );
}
