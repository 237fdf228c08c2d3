import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import appIcon from '../../assets/icon.png';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={appIcon}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    />
  );
}
