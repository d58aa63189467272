import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { CONTROL_HEIGHT, corners, OUTLINE_WIDTH, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface DisclosureProps {
  readonly title: string;
  /** Says what is inside while it is folded. */
  readonly summary?: string;
  readonly initiallyOpen?: boolean;
  /** Unfolds it, for example to show a field's error. It stays open afterwards. */
  readonly forceOpen?: boolean;
  readonly children: ReactNode;
}

export function Disclosure({
  title,
  summary,
  initiallyOpen = false,
  forceOpen,
  children,
}: DisclosureProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(initiallyOpen);
  if (forceOpen && !isOpen) setIsOpen(true);

  return (
    <Column>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.row}>
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          {summary !== undefined && !isOpen && <Text variant="caption">{summary}</Text>}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isOpen && children}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: corners.card,
    borderWidth: OUTLINE_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.dashes,
  },
  words: { flex: 1 },
}));
