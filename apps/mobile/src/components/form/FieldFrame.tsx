import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { LineIcon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { space } from '../theme';

export interface Labelled {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string;
}

export function FieldError({ message }: { readonly message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <LineIcon name="alert-circle" size={18} color="error" />
      <Text variant="caption" weight="semibold" color="error" style={styles.error}>
        {message}
      </Text>
    </Row>
  );
}

/** A label over a control, and under it the error or else the hint. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: Labelled & { readonly children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginBottom: space.xs },
  error: { flex: 1 },
});
