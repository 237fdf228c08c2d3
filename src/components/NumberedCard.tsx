import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { layout, Row } from './Layout';

interface NumberedCardProps extends PropsWithChildren {
  step: number;
  title: string;
}

/** One step of a long form. */
export function NumberedCard({ step, title, children }: NumberedCardProps): ReactNode {
  const styles = useStyles();

  return (
    <Card>
      <Row gap="sm">
        <View aria-hidden style={styles.badge}>
          <AppText variant="label" color="primary" weight={700}>
            {step}
          </AppText>
        </View>
        <AppText role="heading" variant="cardTitle" style={layout.fill}>
          {title}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
}));
