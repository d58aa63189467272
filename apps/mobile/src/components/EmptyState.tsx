import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { corners, space, type Tone, toneColor, useTheme } from './theme';

interface EmptyStateProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message?: string;
  readonly tone?: Tone;
  readonly action?: { readonly label: string; readonly onPress: () => unknown };
  /** Further buttons, under the main one. */
  readonly children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'action',
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={30} color={toneColor(tone)} />
      </View>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      <View style={styles.buttons}>
        {action && <Button label={action.label} onPress={action.onPress} />}
        {children}
      </View>
    </View>
  );
}

interface ErrorStateProps {
  readonly message: string;
  readonly title?: string;
  readonly onRetry?: () => unknown;
}

export function ErrorState({
  message,
  title = 'This could not be loaded',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <View role="alert">
      <EmptyState
        icon="alert-circle-outline"
        tone="caution"
        title={title}
        message={message}
        action={onRetry && { label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.xs,
    width: '100%',
    maxWidth: 360,
    paddingHorizontal: space.lg,
    paddingTop: space.xxl,
    paddingBottom: space.lg,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    marginBottom: space.md,
    borderRadius: corners.round,
  },
  buttons: { gap: space.sm, minWidth: 200, maxWidth: '100%', marginTop: space.lg },
});
