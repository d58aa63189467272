import type { ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTyping } from '@/hooks/useIsTyping';
import { useScreensHeld } from '@/state/display';

import { IconButton } from '../Button';
import { Row } from '../Layout';
import { PAGE_MAX_WIDTH } from '../screen/frame';
import { scrollerProps } from '../screen/scrollerProps';
import { BarText, Text } from '../Text';
import { corners, space, themedStyles } from '../theme';
import { OneAtATime } from './OneAtATime';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  readonly visible: boolean;
  readonly title: string;
  readonly onClose: () => unknown;
  /** Stays in view while the content scrolls. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

function OpenSheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const paddingBottom = useIsTyping() ? 0 : bottom;
  const { opacity, translateY, dragHandlers } = useSheetMotion(onClose);
  useScreensHeld();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: top + space.xl }]}>
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}
      />
      <Animated.View style={[styles.panel, { paddingBottom, transform: [{ translateY }] }]}>
        <View {...dragHandlers}>
          <View style={styles.handle} />
          <Row style={styles.header}>
            <BarText>
              <Text variant="heading" role="heading" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
            </BarText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
        </View>
        <ScrollView {...scrollerProps} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <BarText>{Boolean(footer) && <View style={styles.footer}>{footer}</View>}</BarText>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function Sheet(props: SheetProps): ReactElement | null {
  if (!props.visible) return null;
  // It closes without animation, because iOS refuses to present a picker or an editor while one runs.
  return (
    <OneAtATime>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        aria-label={props.title}
        onRequestClose={() => props.onClose()}
      >
        <OpenSheet {...props} />
      </Modal>
    </OneAtATime>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH,
    borderTopLeftRadius: corners.panel,
    borderTopRightRadius: corners.panel,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: space.sm,
    borderRadius: corners.round,
    backgroundColor: colors.outline,
  },
  header: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
}));
