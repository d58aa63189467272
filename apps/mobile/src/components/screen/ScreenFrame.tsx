import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/core/navigation';
import { useIsTyping } from '@/hooks/useIsTyping';

import { IconButton } from '../Button';
import { Row } from '../Layout';
import { BarText, Text } from '../Text';
import { space, themedStyles } from '../theme';
import { type FrameProps, pageColumn, useCoveredHeight } from './frame';

interface TopBarProps {
  readonly frame: FrameProps;
  /** The bar can `echo` a large title that has scrolled away, or hold the `only` title. */
  readonly barTitle: 'none' | 'echo' | 'only';
}

function TopBar({ frame, barTitle }: TopBarProps): ReactElement {
  const styles = useStyles();
  const isEditor = frame.kind === 'editor';
  const titleLines = barTitle === 'only' && frame.subtitle === undefined ? 2 : 1;
  return (
    <View style={[styles.bar, barTitle === 'echo' && styles.barOverContent]}>
      <Row style={pageColumn(frame)}>
        <IconButton
          icon={isEditor ? 'close' : 'chevron-back'}
          label={isEditor ? 'Close' : 'Back'}
          onPress={() => goBack(frame.backTo)}
        />
        <View aria-hidden={barTitle !== 'only'} style={styles.barTitle}>
          {barTitle !== 'none' && (
            <Text variant="heading" role="heading" numberOfLines={titleLines}>
              {frame.title}
            </Text>
          )}
          {barTitle === 'only' && frame.subtitle !== undefined && (
            <Text variant="caption" numberOfLines={1}>
              {frame.subtitle}
            </Text>
          )}
        </View>
        {frame.actions}
      </Row>
    </View>
  );
}

function Footer({ frame }: { readonly frame: FrameProps }): ReactElement {
  const styles = useStyles();
  const covered = useCoveredHeight(frame);
  const isTyping = useIsTyping();
  return (
    <View style={[styles.footer, { paddingBottom: space.md + (isTyping ? 0 : covered) }]}>
      <View style={[pageColumn(frame), styles.footerContent]}>{frame.footer}</View>
    </View>
  );
}

/** What stays put around a screen's content: safe areas, the top bar and the footer. */
export function ScreenFrame({
  frame,
  barTitle,
  children,
}: TopBarProps & { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android draws edge to edge, so it no longer shrinks the window for the keyboard either.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <BarText>{frame.kind !== 'tab' && <TopBar frame={frame} barTitle={barTitle} />}</BarText>
      {children}
      <BarText>{Boolean(frame.footer) && <Footer frame={frame} />}</BarText>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: {
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.page,
  },
  barOverContent: { borderBottomColor: colors.outline },
  barTitle: { flex: 1, paddingLeft: space.xs },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.card,
  },
  footerContent: { gap: space.sm },
}));
