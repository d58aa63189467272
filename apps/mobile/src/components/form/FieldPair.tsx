import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '../Layout';
import { useTextScale } from '../theme';

interface FieldPairProps {
  /** The least width of one field at the usual text size. The default holds a date. */
  readonly minWidth?: number;
  readonly children: ReactNode;
}

/** Fields side by side, or one under the other on a narrow phone and with large text. */
export function FieldPair({ minWidth = 150, children }: FieldPairProps): ReactElement {
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useTextScale() };
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (field) => field && <View style={cell}>{field}</View>)}
    </Row>
  );
}
