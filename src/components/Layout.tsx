import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles, spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...viewProps }: StackProps): ReactNode {
  return <View style={[gap && { gap: spacing[gap] }, fill && layout.fill, style]} {...viewProps} />;
}

/** A horizontal stack with vertically centred children. */
export function Row({ style, ...stackProps }: StackProps): ReactNode {
  return <Column style={[layout.row, style]} {...stackProps} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between' },
  /** The padding and card spacing of a screen's scrolling content. */
  screenContent: { padding: spacing.lg, gap: spacing.md },
});

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
