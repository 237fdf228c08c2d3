import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout, Row } from './Layout';

/** A remark that qualifies the price above it. */
export function Footnote({ message }: { message: string }): ReactNode {
  return (
    <Row gap="xs" style={styles.footnote}>
      <Icon name="information-circle-outline" size={16} color="accent" />
      <AppText variant="caption" color="accent" style={layout.fill}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  footnote: { alignItems: 'flex-start' },
});
