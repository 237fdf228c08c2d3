import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';
import { layout, Row } from './Layout';
import type { Action } from './Notice';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <Row gap="md" style={styles.header}>
      <AppText role="heading" variant="section" style={layout.fill}>
        {title}
      </AppText>
      {action && <TextButton {...action} accessibilityLabel={`${action.label}, ${title}`} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target's height out of the visual spacing.
  header: { minHeight: MIN_TOUCH_SIZE, marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
