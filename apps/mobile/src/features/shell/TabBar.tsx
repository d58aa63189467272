import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  corners,
  Icon,
  OUTLINE_WIDTH,
  scaled,
  space,
  Text,
  themedStyles,
  Touchable,
  useTheme,
} from '@/components';
import { PAGE_MAX_WIDTH, TAB_BAR_HEIGHT } from '@/components/screen/frame';
import { haptic } from '@/core/haptics';
import { useIsTyping } from '@/hooks/useIsTyping';

import { TABS } from './tabs';

const LABEL_MAX_SCALE = 1.2;

interface TabButtonProps {
  readonly tab: (typeof TABS)[number];
  readonly isCurrent: boolean;
  readonly onPress: () => void;
}

function TabButton({ tab, isCurrent, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isCurrent ? 'action' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={tab.title}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.tab, isCurrent && styles.current]}
    >
      <Icon name={isCurrent ? tab.icon : `${tab.icon}-outline`} size={22} color={color} />
      <Text
        weight="bold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={LABEL_MAX_SCALE}
        style={styles.label}
      >
        {tab.title}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { page } = useTheme().colors;
  if (useIsTyping()) return null;
  const currentName = state.routes[state.index]?.name;
  return (
    <View style={[styles.dock, { paddingBottom: insets.bottom + space.md }]}>
      <LinearGradient colors={[`${page}00`, page]} locations={[0, 0.55]} style={styles.fade} />
      <View role="tablist" aria-label="Sections" style={styles.bar}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isCurrent={tab.name === currentName}
            onPress={() => {
              haptic('selection');
              navigation.navigate(tab.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  dock: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    alignItems: 'center',
    paddingTop: space.lg,
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  // The page fades out behind the bar, so that no sliver of text shows under it.
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    ...shadow,
    flexDirection: 'row',
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH - 2 * space.md,
    height: TAB_BAR_HEIGHT,
    padding: space.xs,
    borderRadius: corners.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // A tab may be wider than its share, so that "Dashboard" stays whole on a narrow phone.
  tab: {
    flexGrow: 1,
    minWidth: '18%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: space.xs,
    borderRadius: corners.card - space.xs,
  },
  current: { backgroundColor: colors.actionTint },
  label: { fontSize: scaled(11), lineHeight: scaled(15) },
}));
