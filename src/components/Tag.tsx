import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Layout';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small static label. Inside a Column, wrap it in a Row so that it does not stretch. */
export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="caption" weight={600} color={tone} numberOfLines={1} style={layout.shrink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
});
