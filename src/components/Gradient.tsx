import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { gradients, useTheme } from '../theme';

interface GradientProps extends ViewProps {
  /** `feature` is the cream wash of a highlighted card, and follows the theme. */
  name: keyof typeof gradients | 'feature';
}

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Gradient({ name, ...viewProps }: GradientProps): ReactNode {
  const { colors } = useTheme();
  const stops =
    name === 'feature' ? ([colors.surface, colors.accentTint] as const) : gradients[name];

  return <LinearGradient colors={stops} start={TOP_LEFT} end={BOTTOM_RIGHT} {...viewProps} />;
}
