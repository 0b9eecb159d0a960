import { radius, spacing } from '@daily-routine/design/tokens';
import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useAppTheme } from '../theme/theme';

interface ListGroupItemProps extends PropsWithChildren {
  index: number;
  itemCount: number;
}

/** One slice of a `ListGroup`. A virtualised list wraps each row in it to get the same card. */
export function ListGroupItem({ index, itemCount, children }: ListGroupItemProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface, overflow: 'hidden' },
        index === 0 && styles.first,
        index === itemCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <Divider bold style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} index={index} itemCount={rows.length}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { marginHorizontal: spacing.md },
});
