import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconTile, Row, space, Text } from '@/components';

const SHORTCUTS = [
  { label: 'Lab results', icon: 'flask', route: '/labs' },
  { label: 'Biomarkers', icon: 'analytics', route: '/biomarkers' },
  { label: 'Notes', icon: 'create', route: '/notes' },
] as const;

/** The ways to the other parts of the medical record. With large text they wrap instead of breaking words. */
export function Shortcuts(): ReactElement {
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
    minWidth: '30%',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingTop: 14,
    paddingBottom: space.md,
  },
});
