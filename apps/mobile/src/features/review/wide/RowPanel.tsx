import { type ReviewRow, valueLabel } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Card, Row, space, Text } from '@/components';
import { dotted } from '@/core/format';
import { Paragraphs } from '@/features/labs/Paragraphs';

import { useDesk } from '../desk/deskContext';
import { remarksOn, RowDoubts, RowNote } from '../desk/RowRemarks';
import { CropPicture } from '../original/CropPicture';
import { useCrops } from '../original/useCrops';

/** All about the row in focus that the table has no room for. Its height is fixed, so that the page above stays still. */
export function RowPanel({ row }: { readonly row: ReviewRow }): ReactElement {
  const { review, openSheet } = useDesk();
  const crops = useCrops(review);
  const remarks = dotted(
    row.printedName !== row.name && `Printed as “${row.printedName}”`,
    remarksOn(row, review),
  );
  return (
    <Card role="group" aria-label="Row in focus" style={styles.card}>
      <ScrollView key={row.id} contentContainerStyle={styles.content}>
        <Row gap="xs">
          <View style={styles.words}>
            <Text weight="bold">{row.name}</Text>
            {remarks !== '' && <Text variant="caption">{remarks}</Text>}
          </View>
          <Button
            compact
            variant="plain"
            label="Note"
            aria-label={`Note on ${row.name}`}
            onPress={() => openSheet({ name: 'note', rowId: row.id })}
          />
          <Button
            compact
            variant="tinted"
            label="Edit row"
            onPress={() => openSheet({ name: 'row', rowId: row.id })}
          />
        </Row>
        {row.source && <CropPicture crop={crops.cropOf(row)} />}
        <RowDoubts row={row} />
        {valueLabel(row) !== '' && <Paragraphs compact text={row.explanation} />}
        <RowNote row={row} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: '40%', padding: 0 },
  content: { gap: space.sm, padding: space.md, paddingTop: space.sm },
  words: { flex: 1 },
});
