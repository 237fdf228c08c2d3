import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Layout';

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: spacing.xs / 2 },
});
