import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import {
  type ColorName,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
} from '../theme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { layout } from './Layout';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onBrand',
  outline: 'primary',
  danger: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];

  return (
    <Touchable
      hasHaptics
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled ? styles.disabled : styles[variant],
        style,
      ]}
    >
      {variant === 'primary' && !isDisabled && (
        <Gradient name="button" style={StyleSheet.absoluteFill} />
      )}
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'cardTitle'}
        color={color}
        align="center"
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.field },
  primary: { backgroundColor: colors.brand },
  outline: { borderWidth: 1, borderColor: colors.primary, backgroundColor: colors.surface },
  danger: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.surface },
  disabled: { backgroundColor: colors.inset },
}));
