import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/components';

export function Opening(): ReactElement {
  return <ActivityIndicator size="large" color={useTheme().colors.action} aria-label="Loading" />;
}
