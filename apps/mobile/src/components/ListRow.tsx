import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCramped } from '@/hooks/useIsCramped';

import { Card } from './Card';
import { Icon, type IconName, IconTile } from './Icon';
import { Divider } from './Layout';
import { Text } from './Text';
import { space, type Tone } from './theme';
import { Touchable } from './Touchable';

/** A value of more characters would squeeze the title beside it. */
const SHORT_VALUE_LENGTH = 12;

interface ListGroupProps {
  readonly children: ReactNode;
  /** Said in place of the rows while there are none. */
  readonly empty?: string;
}

/** One card around several rows, with a line between each two. */
export function ListGroup({ children, empty }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
      {rows.length === 0 && (
        <Text variant="label" weight="regular" color="textSecondary" style={styles.empty}>
          {empty}
        </Text>
      )}
    </Card>
  );
}

interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string | null;
  readonly value?: string | null;
  readonly icon?: IconName;
  readonly tone?: Tone;
  /** Takes the place of the chevron. */
  readonly trailing?: ReactNode;
  /** Stands alone as a card, outside a `ListGroup`. */
  readonly card?: boolean;
  /** Cuts the title and the subtitle, each, to this many lines. */
  readonly maxLines?: number;
  readonly onPress?: () => unknown;
  readonly 'aria-label'?: string;
  /** Shown under the text. */
  readonly children?: ReactNode;
}

/** With large text the words get the whole width: the icon goes, and the value moves under the title. */
function RowContent(props: ListRowProps): ReactElement {
  const { title, subtitle, value, icon, tone, trailing, maxLines, onPress, children } = props;
  const isCramped = useIsCramped();
  const isValueBelow = isCramped || (value ?? '').length > SHORT_VALUE_LENGTH;
  const lines = maxLines && isCramped ? 2 * maxLines : maxLines;
  const shownValue = Boolean(value) && (
    <Text variant="label" color="textSecondary" tabular>
      {value}
    </Text>
  );

  return (
    <>
      {icon && !isCramped && <IconTile name={icon} tone={tone} />}
      <View style={styles.body}>
        <View style={[styles.words, isCramped && styles.wideWords]}>
          <Text
            weight="semibold"
            color={isCramped && tone === 'error' ? 'error' : 'text'}
            numberOfLines={lines}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" numberOfLines={lines}>
              {subtitle}
            </Text>
          )}
          {isValueBelow && shownValue}
          {Children.toArray(children).length > 0 && <View style={styles.extras}>{children}</View>}
        </View>
        {!isValueBelow && shownValue}
        {trailing}
      </View>
      {trailing === undefined && onPress && <Icon name="chevron-forward" size={18} />}
    </>
  );
}

export function ListRow(props: ListRowProps): ReactElement {
  const { onPress, card } = props;
  const row = onPress ? (
    <Touchable aria-label={props['aria-label']} onPress={() => onPress()} style={styles.row}>
      <RowContent {...props} />
    </Touchable>
  ) : (
    <View style={styles.row}>
      <RowContent {...props} />
    </View>
  );
  return card ? <Card style={styles.group}>{row}</Card> : row;
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  empty: { padding: 14 },
  // What trails the words drops under them before it squeezes them below their basis.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 72 },
  // Leaves room for an icon button, but not for a badge.
  wideWords: { flexBasis: '76%' },
  extras: { gap: space.xs, marginTop: space.xs },
});
