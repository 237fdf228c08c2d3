import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  hasHaptics?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** On Android, `selectionAsync` runs the vibrator even when the user has turned touch feedback off. */
function playPressHaptics(): Promise<void> {
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
    : Haptics.selectionAsync();
}

/** The base of every control: a button role and visible press feedback. */
export function Touchable({
  onPress,
  hasHaptics,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  function handlePress(): void {
    if (hasHaptics) void playPressHaptics();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
