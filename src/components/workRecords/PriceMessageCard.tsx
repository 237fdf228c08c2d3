import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { Column, Row } from '../Layout';

interface PriceMessageCardProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** Replaces the price statistics while there is no figure. Its children lead to one. */
export function PriceMessageCard({ title, message, children }: PriceMessageCardProps): ReactNode {
  return (
    <Card isFeatured style={styles.card}>
      <Row gap="md">
        <IconDisc icon="stats-chart" size={40} />
        <Column fill>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {message}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
