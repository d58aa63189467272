import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon, type IconName, LineIcon } from './Icon';
import { Text } from './Text';
import { corners, MIN_TARGET, space, type Tone, toneColor, useTheme } from './theme';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  action: 'information-circle',
  info: 'information-circle',
  good: 'checkmark-circle',
  caution: 'warning',
  error: 'alert-circle',
};

interface BannerProps {
  readonly message: string;
  readonly title?: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly action?: { readonly label: string; readonly onPress: () => unknown };
  readonly onDismiss?: () => void;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { tones } = useTheme();
  const color = toneColor(tone);
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <LineIcon name={icon ?? TONE_ICONS[tone]} color={color} />
      <View style={styles.words}>
        {title !== undefined && (
          <Text variant="label" weight="bold" color={color}>
            {title}
          </Text>
        )}
        <Text variant="label" weight="regular">
          {message}
        </Text>
        {action && (
          <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" weight="bold" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={16} color={color} />
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={onDismiss} style={styles.dismiss}>
          <Icon name="close" color={color} />
        </Touchable>
      )}
    </View>
  );
}

// The two buttons are full-size targets that reach into the padding, so they add little height.
const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: space.md,
    borderRadius: corners.control,
  },
  words: { flex: 1, gap: 2 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    paddingVertical: space.md,
    marginTop: -6,
    marginBottom: -space.md,
  },
  actionLabel: { flexShrink: 1 },
  dismiss: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET,
    height: MIN_TARGET,
    margin: -space.md,
  },
});
