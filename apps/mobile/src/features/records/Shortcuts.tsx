import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconTile, ListGroup, ListRow, Row, space, Text } from '@/components';
import { useIsCramped } from '@/hooks/useIsCramped';

const SHORTCUTS = [
  { label: 'Lab results', icon: 'flask', route: '/labs' },
  { label: 'Biomarkers', icon: 'analytics', route: '/biomarkers' },
  { label: 'Notes', icon: 'create', route: '/notes' },
] as const;

/** The ways to the other parts of the medical record. With large text they are rows. */
export function Shortcuts(): ReactElement {
  if (useIsCramped()) {
    return (
      <ListGroup>
        {SHORTCUTS.map(({ label, route }) => (
          <ListRow key={route} title={label} onPress={() => router.push(route)} />
        ))}
      </ListGroup>
    );
  }
  return (
    <Row wrap align="stretch">
      {SHORTCUTS.map(({ label, icon, route }) => (
        <Card key={route} aria-label={label} onPress={() => router.push(route)} style={styles.shortcut}>
          <IconTile name={icon} size={42} />
          <Text variant="label" align="center">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    gap: space.sm,
    padding: 0,
    paddingTop: 14,
    paddingBottom: space.md,
  },
});
