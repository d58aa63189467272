import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../Button';
import { Column, Row } from '../Layout';

interface RemovableFieldProps {
  /** Names the button for screen readers. */
  readonly label: string;
  /** Left out while the list can't get any shorter. */
  readonly onRemove?: () => void;
  readonly children: ReactNode;
}

/** One field of a list, with the button that takes it out. */
export function RemovableField({ label, onRemove, children }: RemovableFieldProps): ReactElement {
  return (
    <Row align="flex-end">
      <Column grow>{children}</Column>
      {onRemove && (
        <View style={styles.button}>
          <IconButton icon="remove" label={label} onPress={onRemove} />
        </View>
      )}
    </Row>
  );
}

// Centres the button on the input beside it.
const styles = StyleSheet.create({ button: { marginBottom: 7 } });
