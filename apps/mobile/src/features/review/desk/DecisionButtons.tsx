import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components';

import type { Decision } from './useDecision';

interface DecisionButtonsProps {
  readonly decision: Decision;
  /** For the wide desk's top bar. */
  readonly compact?: boolean;
  readonly onShowHindrance: () => void;
}

export function DecisionButtons({ decision, compact, onShowHindrance }: DecisionButtonsProps): ReactElement {
  const { main, other, hindrance } = decision;
  return (
    <Row wrap={!compact} justify="flex-end">
      {hindrance !== null && (
        <Button
          compact
          variant="plain"
          icon="eye-outline"
          label={hindrance}
          onPress={onShowHindrance}
          style={styles.hindrance}
        />
      )}
      <Row wrap={!compact} style={!compact && styles.fullWidth}>
        {other && (
          <Button
            compact={compact}
            variant="outlined"
            label={other.label}
            onPress={() => other.run()}
            style={styles.other}
          />
        )}
        {main && (
          <Button
            compact={compact}
            label={main.label}
            disabled={main.disabled}
            onPress={() => main.run()}
            style={styles.main}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  hindrance: { alignSelf: 'center', flexGrow: 1, marginVertical: -6 },
  fullWidth: { width: '100%' },
  other: { flexGrow: 1 },
  main: { flexGrow: 6 },
});
