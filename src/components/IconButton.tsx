import type { ReactNode } from 'react';

import { type ColorName, createThemedStyles, MIN_TOUCH_SIZE, radii, shadows } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  floating: 'text',
  tinted: 'primary',
  filled: 'onBrand',
  onBrand: 'onBrand',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  plain: {},
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  tinted: { backgroundColor: colors.primaryTint },
  filled: { backgroundColor: colors.brand },
  onBrand: { backgroundColor: colors.onBrandOverlay },
  disabled: { opacity: 0.4 },
}));
