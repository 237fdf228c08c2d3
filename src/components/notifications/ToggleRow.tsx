import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radii, shadows } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface ToggleRowProps {
  role: 'switch' | 'checkbox';
  title: string;
  subtitle: string;
  icon?: IconName;
  isChecked: boolean;
  isDisabled: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A list row that is one control, so that its whole width is the touch target. */
export function ToggleRow({
  role,
  isChecked,
  isDisabled,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const Indicator = role === 'switch' ? SwitchIndicator : CheckIndicator;

  return (
    <Touchable
      hasHaptics
      role={role}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={isDisabled && styles.disabled}
    >
      <ListRow {...rowProps} accessory={<Indicator isChecked={isChecked} />} />
    </Touchable>
  );
}

function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={26}
      color={isChecked ? 'primary' : 'textMuted'}
    />
  );
}

function SwitchIndicator({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disabled: { opacity: 0.5 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.textMuted,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
