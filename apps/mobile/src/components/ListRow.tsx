import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName, IconTile } from './Icon';
import { Divider } from './Layout';
import { Text } from './Text';
import { space, type Tone } from './theme';
import { Touchable } from './Touchable';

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

function RowContent(props: ListRowProps): ReactElement {
  const { title, subtitle, value, icon, tone, trailing, maxLines, onPress, children } = props;
  return (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text weight="semibold" numberOfLines={maxLines}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={maxLines}>
            {subtitle}
          </Text>
        )}
        {Children.toArray(children).length > 0 && <View style={styles.extras}>{children}</View>}
      </View>
      {Boolean(value) && (
        <Text variant="label" color="textSecondary" align="right" tabular style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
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
  words: { flex: 1 },
  extras: { gap: space.xs, marginTop: space.xs },
  value: { maxWidth: '45%' },
});
