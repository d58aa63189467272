import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../Layout';
import { Text } from '../Text';
import { MIN_TARGET, space } from '../theme';
import type { FrameProps } from './frame';

/** The large title that scrolls with the page. A tab has no top bar, so its actions sit here. */
export function PageTitle({ title, subtitle, kind, actions, hideTitle }: FrameProps): ReactElement | null {
  const isTab = kind === 'tab';
  if (hideTitle && !(isTab && actions)) return null;
  return (
    <Row style={[styles.title, isTab && styles.tabTitle]}>
      <View style={styles.words}>
        {!hideTitle && <Text variant="title">{title}</Text>}
        {!hideTitle && subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
      </View>
      {isTab && actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: space.xs },
  tabTitle: { minHeight: MIN_TARGET, marginTop: space.sm, marginBottom: 0 },
  words: { flex: 1, gap: 2 },
});
