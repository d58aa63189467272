import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../Layout';
import { Text } from '../Text';
import { MIN_TARGET, scaled, space } from '../theme';
import type { FrameProps } from './frame';

/** A title of more characters is set smaller, so that it doesn't fill the screen. */
const LONG_TITLE_LENGTH = 36;

/** The large title that scrolls with the page. A tab has no top bar, so its actions sit here. */
export function PageTitle({ title, subtitle, kind, actions, hideTitle }: FrameProps): ReactElement | null {
  const isTab = kind === 'tab';
  if (hideTitle && !(isTab && actions)) return null;
  return (
    <Row wrap style={[styles.title, isTab && styles.tabTitle]}>
      <View style={styles.words}>
        {!hideTitle && (
          <Text variant="title" style={title.length > LONG_TITLE_LENGTH && styles.long}>
            {title}
          </Text>
        )}
        {!hideTitle && subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
      </View>
      {isTab && actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: space.xs },
  tabTitle: { alignContent: 'center', minHeight: MIN_TARGET, marginTop: space.sm, marginBottom: 0 },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  long: { fontSize: scaled(22), lineHeight: scaled(28) },
});
