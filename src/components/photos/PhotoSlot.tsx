import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { PhotoUploads } from '../../hooks/usePhotoUploads';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import type { PhotoDraft } from '../../utils/photoDrafts';
import { toThumbnailUrl } from '../../utils/photoUrls';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Photo } from '../Photo';
import { Touchable } from '../Touchable';

interface PhotoSlotProps {
  photo: PhotoDraft;
  index: number;
  uploads: PhotoUploads;
}

/** One photo of an editor, with its upload state and a remove button. */
export function PhotoSlot({ photo, index, uploads }: PhotoSlotProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();

  return (
    <View style={styles.slot}>
      {photo.source && (
        <Image
          aria-hidden
          accessibilityLabel=""
          source={photo.source.uri}
          style={StyleSheet.absoluteFill}
        />
      )}
      {photo.status === 'uploaded' && !photo.source && (
        <Photo url={toThumbnailUrl(photo.url)} style={StyleSheet.absoluteFill} />
      )}
      <StatusOverlay photo={photo} index={index} uploads={uploads} />
      <Touchable
        aria-label={t('console.photos.remove', { number: index + 1 })}
        onPress={() => uploads.removePhoto(photo)}
        style={styles.removeButton}
      >
        <View style={styles.removeDisc}>
          <Icon name="close" size={16} color="onBrand" />
        </View>
      </Touchable>
    </View>
  );
}

function StatusOverlay({ photo, index, uploads }: PhotoSlotProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocale();
  const number = index + 1;

  if (photo.status === 'uploading') {
    return (
      <View style={[StyleSheet.absoluteFill, styles.scrim]}>
        <ActivityIndicator
          accessible
          aria-label={t('console.photos.uploading', { number })}
          color={colors.onBrand}
        />
      </View>
    );
  }
  if (photo.status === 'failed') {
    return (
      <Touchable
        aria-label={t('console.photos.retry', { number })}
        onPress={() => uploads.retryUpload(photo)}
        style={[StyleSheet.absoluteFill, styles.scrim, styles.failed]}
      >
        <Icon name="refresh" size={22} color="onBrand" />
        <AppText variant="caption" weight={600} color="onBrand">
          {t('common.retry')}
        </AppText>
      </Touchable>
    );
  }
  if (index > 0) {
    return (
      <Touchable
        hasHaptics
        aria-label={t('console.photos.makeCover', { number })}
        onPress={() => uploads.moveToFront(photo)}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <View style={styles.coverBadge}>
      <AppText variant="caption" weight={600} color="onGold" maxFontSizeMultiplier={1.4}>
        {t('console.photos.cover')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { flex: 1, borderRadius: radii.field, overflow: 'hidden', backgroundColor: colors.inset },
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  failed: {
    justifyContent: 'flex-end',
    paddingBottom: spacing.md,
    borderWidth: 2,
    borderColor: colors.danger,
    borderRadius: radii.field,
  },
  coverBadge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: colors.goldBright,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeDisc: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.scrim },
}));
