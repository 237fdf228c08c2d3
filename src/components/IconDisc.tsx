import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'primary', size = 44 }: IconDiscProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
