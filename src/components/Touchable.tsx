import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import {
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

/** The base of every control: a button role and visible press feedback. */
export function Touchable({
  onPress,
  hasHaptics,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  function handlePress(): void {
    if (hasHaptics) void Haptics.selectionAsync();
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
