import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Layout';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` and `checkbox` are choices; `menu` opens a sheet and shows a chevron. */
  kind?: 'radio' | 'checkbox' | 'menu' | 'button';
  icon?: IconName;
  /** Shows the icon alone. `label` is still read by screen readers. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  kind = 'radio',
  icon,
  isIconOnly,
  isDisabled,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isChoice = kind === 'radio' || kind === 'checkbox';
  const color = isSelected ? 'primary' : 'text';

  return (
    <Touchable
      hasHaptics
      role={isChoice ? kind : 'button'}
      aria-checked={isChoice ? isSelected : undefined}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        {!isIconOnly && (
          <AppText
            variant="label"
            color={color}
            numberOfLines={1}
            style={[styles.label, layout.shrink]}
          >
            {label}
          </AppText>
        )}
        {kind === 'menu' && <Icon name="chevron-down" size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

/** Lays chips out in wrapping lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

/** Lays chips out in one line that scrolls to the edges of a screen with the standard gutter. */
export function ChipRail({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.railContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { opacity: 0.4 },
  label: { fontSize: 13 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  railContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
