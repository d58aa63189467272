import { adherence } from '@steadwell/domain/plan';
import type { ItemStats } from '@steadwell/domain/stats';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Row, space, Text, Touchable } from '@/components';
import { formatPercent } from '@/core/format';

import { regimenText, tallyText } from './wording';

export function ItemStatsRow({ stats }: { readonly stats: ItemStats }): ReactElement {
  const { id, title } = stats.course.item;
  const percent = adherence(stats.total);
  return (
    <Touchable onPress={() => router.push(`/item/${id}`)} style={styles.row}>
      <Row align="flex-start">
        <View style={styles.words}>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption">{regimenText(stats)}</Text>
        </View>
        {percent !== null && (
          <Text variant="heading" tabular>
            {formatPercent(percent)}
          </Text>
        )}
      </Row>
      {percent !== null && (
        <View aria-hidden>
          <ProgressBar value={percent / 100} label={title} tone="good" />
        </View>
      )}
      <Text variant="caption" weight="semibold">
        {tallyText(stats.total)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: 14, paddingVertical: space.md },
  words: { flex: 1 },
});
