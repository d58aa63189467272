import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { type FrameProps, pageColumn, useEndPadding, useTitleScroll } from './frame';
import { PageTitle } from './PageTitle';
import { ScreenFrame } from './ScreenFrame';
import { scrollerProps } from './scrollerProps';

interface ScreenProps extends FrameProps {
  /** When false the children fill the height, and the title moves into the top bar. */
  readonly scroll?: boolean;
  readonly children?: ReactNode;
}

export function Screen({ scroll = true, children, ...frame }: ScreenProps): ReactElement {
  const { isPastTitle, onScroll } = useTitleScroll();
  const content = [pageColumn(frame), styles.content, { paddingBottom: useEndPadding(frame) }];
  const { onRefresh, refreshing = false } = frame;

  if (!scroll) {
    return (
      <ScreenFrame frame={frame} barTitle="only">
        <View style={[content, styles.fill]}>
          {frame.kind === 'tab' && <PageTitle {...frame} />}
          {children}
        </View>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame frame={frame} barTitle={isPastTitle ? 'echo' : 'none'}>
      <ScrollView
        {...scrollerProps}
        onScroll={onScroll}
        scrollEventThrottle={32}
        refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
        contentContainerStyle={content}
      >
        <PageTitle {...frame} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: space.xs },
  fill: { flex: 1 },
});
