import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { MIN_TARGET, space } from './theme';
import { Touchable } from './Touchable';

interface SectionLabelProps {
  readonly title: string;
  readonly action?: {
    readonly label: string;
    readonly onPress: () => unknown;
    readonly icon?: IconName;
    readonly 'aria-label'?: string;
  };
}

export function SectionLabel({ title, action }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="overline" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable
          aria-label={action['aria-label'] ?? action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          {action.icon && <Icon name={action.icon} size={18} color="action" />}
          <Text variant="label" weight="bold" color="action">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 20,
    marginTop: space.md,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1 },
  // The target reaches into the gaps around the label, so sections with and without one are equally high.
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    marginVertical: -space.md,
  },
});
