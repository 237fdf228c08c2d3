import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { resolveApiUrl } from '../services/apiClient';
import { createThemedStyles } from '../theme';
import { Icon, type IconName } from './Icon';

interface PhotoProps {
  /** A photo path from the API. Without one, and until it loads, the placeholder shows. */
  url: string | undefined;
  /** A smaller copy, usually cached by a list, that shows until `url` has loaded. */
  previewUrl?: string;
  placeholderIcon?: IconName;
  placeholderSize?: number;
  style: StyleProp<ViewStyle>;
}

/** A decorative photo. The text beside it describes the subject. */
export function Photo({
  url,
  previewUrl,
  placeholderIcon = { material: 'garage-variant' },
  placeholderSize = 32,
  style,
}: PhotoProps): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={styles.placeholder}>
        <Icon name={placeholderIcon} size={placeholderSize} color="primary" />
      </View>
      {!!url && (
        <Image
          source={resolveApiUrl(url)}
          placeholder={previewUrl && resolveApiUrl(previewUrl)}
          placeholderContentFit="cover"
          recyclingKey={url}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
  placeholder: { opacity: 0.55 },
}));
