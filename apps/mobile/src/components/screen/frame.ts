import type { Href } from 'expo-router';
import { type ReactNode, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../theme';

export const TAB_BAR_HEIGHT = 64;
export const PAGE_MAX_WIDTH = 640;
const WIDE_PAGE_MAX_WIDTH = 2000;

/** How far a page scrolls before its large title is out of sight. */
const TITLE_HEIGHT = 40;

export interface FrameProps {
  readonly title: string;
  readonly subtitle?: string;
  /** A `tab` leaves room for the tab bar, a `page` has a Back button and an `editor` a Close button. */
  readonly kind?: 'tab' | 'page' | 'editor';
  /** Where Back and Close lead when a link opened this screen. */
  readonly backTo?: Href;
  readonly actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  readonly footer?: ReactNode;
  readonly wide?: boolean;
  readonly hideTitle?: boolean;
  readonly refreshing?: boolean;
  readonly onRefresh?: () => void;
}

/** The centred column that the bars and the content share. */
export function pageColumn({ wide }: Pick<FrameProps, 'wide'>): ViewStyle {
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: wide ? WIDE_PAGE_MAX_WIDTH : PAGE_MAX_WIDTH,
    paddingHorizontal: space.lg,
  };
}

/** The height at the screen's foot that the home bar and the tab bar cover. */
export function useCoveredHeight({ kind }: FrameProps): number {
  const { bottom } = useSafeAreaInsets();
  return kind === 'tab' ? bottom + TAB_BAR_HEIGHT + space.md : bottom;
}

/** The room to leave under the last of the content. */
export function useEndPadding(frame: FrameProps): number {
  const covered = useCoveredHeight(frame);
  return frame.footer ? space.lg : covered + space.lg;
}

interface TitleScroll {
  readonly isPastTitle: boolean;
  readonly onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export function useTitleScroll(): TitleScroll {
  const [isPastTitle, setIsPastTitle] = useState(false);
  return {
    isPastTitle,
    onScroll: (event) => setIsPastTitle(event.nativeEvent.contentOffset.y > TITLE_HEIGHT),
  };
}
