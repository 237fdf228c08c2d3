import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './Layout';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when it needs context. */
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  icon,
  color = 'primary',
  isDisabled,
}: TextButtonProps): ReactNode {
  const labelColor = isDisabled ? 'textMuted' : color;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={16} color={labelColor} />}
      <AppText variant="label" color={labelColor} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  disabled: { opacity: 0.6 },
});
