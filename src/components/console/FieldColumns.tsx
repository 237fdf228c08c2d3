import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';

const MIN_COLUMN_WIDTH = 140;

/** Fields side by side. They stack on a narrow screen and with large text. */
export function FieldColumns({ children }: PropsWithChildren): ReactNode {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.column, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
