import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTyping } from '@/hooks/useIsTyping';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { IconButton } from '../Button';
import { Row } from '../Layout';
import { PAGE_MAX_WIDTH } from '../screen/frame';
import { scrollerProps } from '../screen/scrollerProps';
import { Text } from '../Text';
import { radius, space, themedStyles } from '../theme';

const RISE_MS = 220;

interface PanelProps {
  readonly title: string;
  readonly onClose: () => unknown;
  /** Stays in view while the content scrolls. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

function Panel({ title, onClose, footer, children }: PanelProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useIsTyping() ? 0 : bottom;
  const isStill = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isStill ? 0 : space.lg));

  useEffect(() => {
    const rise = Animated.timing(translateY, { toValue: 0, duration: RISE_MS, useNativeDriver: true });
    rise.start();
    return () => rise.stop();
  }, [translateY]);

  return (
    <Animated.View style={[styles.panel, { paddingBottom, transform: [{ translateY }] }]}>
      <View style={styles.handle} />
      <Row style={styles.header}>
        <Text variant="heading" role="heading" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      <ScrollView {...scrollerProps} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

export function Sheet({
  visible,
  ...panel
}: PanelProps & { readonly visible: boolean }): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const close = (): void => void panel.onClose();
  if (!visible) return null;
  // It closes without animation, because iOS refuses to present a picker or an editor while one runs.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + space.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
        <Panel {...panel} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  header: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
