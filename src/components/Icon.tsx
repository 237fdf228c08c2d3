import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { type ColorName, useTheme } from '../theme';

/** An Ionicons name, or `{ material }` for the car parts that only MaterialCommunityIcons has. */
export type IconName =
  keyof typeof Ionicons.glyphMap | { material: keyof typeof MaterialCommunityIcons.glyphMap };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. Screen readers skip it. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  const glyphProps = { size, color: colors[color], 'aria-hidden': true };

  return typeof name === 'string' ? (
    <Ionicons name={name} {...glyphProps} />
  ) : (
    <MaterialCommunityIcons name={name.material} {...glyphProps} />
  );
}
