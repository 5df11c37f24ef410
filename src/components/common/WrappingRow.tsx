import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

interface Props {
  children: ReactNode;
}

/** Lays out its children in two equal columns, or in one where large text needs more width. */
export function WrappingRow({ children }: Props) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.md / 2 },
  // Just under half, so that rounding cannot wrap the second column.
  column: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', paddingHorizontal: spacing.md / 2 },
});
