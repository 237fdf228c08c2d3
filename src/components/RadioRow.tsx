import type { ReactNode } from 'react';

import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './Layout';
import { Touchable } from './Touchable';

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  accessory?: ReactNode;
}

export function RadioRow({
  label,
  isSelected,
  onPress,
  isDisabled,
  accessory,
}: RadioRowProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      hasHaptics
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'primary' : 'textMuted'}
      />
      <AppText variant="label" style={layout.fill}>
        {label}
      </AppText>
      {accessory}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { opacity: 0.5 },
}));
