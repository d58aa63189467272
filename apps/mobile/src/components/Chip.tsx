import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { haptic } from '@/core/haptics';

import { Icon, type IconName } from './Icon';
import type { Option } from './options';
import { Text } from './Text';
import { MIN_TARGET, OUTLINE_WIDTH, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

/** A pill while the label has one line. A full pill's curve would cut into a label of several. */
const RADIUS = 30;

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly selected?: boolean;
  readonly icon?: IconName;
  readonly role?: 'button' | 'radio' | 'checkbox';
  readonly 'aria-label'?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, selected = false, icon, role = 'button' } = props;
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={props['aria-label'] ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => {
        haptic('selection');
        onPress();
      }}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={selected ? 'onAction' : 'textSecondary'} />}
      <Text variant="label" color={selected ? 'onAction' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | null | undefined;
  readonly onChange: (value: Value) => void;
  /** One line that scrolls sideways, out to the edges of the page. */
  readonly scroll?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.group, scroll ? styles.line : styles.wrapped]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

interface MultiChipGroupProps<Value> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: readonly Value[];
  readonly onChange: (value: Value[]) => void;
}

export function MultiChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: MultiChipGroupProps<Value>): ReactElement {
  const styles = useStyles();

  function toggle(toggled: Value): void {
    const all = options.map((option) => option.value);
    onChange(all.filter((each) => value.includes(each) !== (each === toggled)));
  }

  return (
    <View role="group" aria-label={label} style={[styles.group, styles.wrapped]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="checkbox"
          label={option.label}
          icon={option.icon}
          selected={value.includes(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: RADIUS,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', gap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  line: { paddingHorizontal: space.lg },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
}));
