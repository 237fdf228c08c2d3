import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { PhotoUploads } from '../../hooks/usePhotoUploads';
import { createThemedStyles, radii, spacing } from '../../theme';
import { findFailedPhoto, MAX_PHOTO_COUNT, type PhotoDraft } from '../../utils/photoDrafts';
import { AppText } from '../AppText';
import { Field } from '../form/Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { PhotoSlot } from './PhotoSlot';

/** On a narrower screen, the remove button would cover the centre of a slot. */
const THREE_COLUMN_MIN_WIDTH = 360;

interface PhotoSlotsFieldProps {
  photos: PhotoDraft[];
  uploads: PhotoUploads;
  isLabelHidden?: boolean;
}

/** A grid of photos, followed by a dashed slot that adds more. */
export function PhotoSlotsField({
  photos,
  uploads,
  isLabelHidden,
}: PhotoSlotsFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const isNarrow = useWindowDimensions().width < THREE_COLUMN_MIN_WIDTH;
  const cellWidth = isNarrow ? styles.halfWidth : styles.thirdWidth;
  const failedPhoto = findFailedPhoto(photos);

  return (
    <Field
      isOptional
      label={t('shops.photos')}
      isLabelHidden={isLabelHidden}
      hint={t(photos.length > 1 ? 'console.photos.coverHint' : 'console.photos.privacyHint')}
      error={failedPhoto && (failedPhoto.refusalMessage ?? t('console.photos.uploadFailed'))}
    >
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={[styles.cell, cellWidth]}>
            <PhotoSlot photo={photo} index={index} uploads={uploads} />
          </View>
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <View style={[styles.cell, photos.length === 0 ? styles.fullWidth : cellWidth]}>
            <Touchable
              aria-label={t('console.photos.add')}
              onPress={uploads.addPhotos}
              style={styles.addSlot}
            >
              <Icon name="images-outline" size={24} color="primary" />
              <AppText
                variant="caption"
                weight={600}
                color="primary"
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                {t('console.photos.add')}
              </AppText>
              <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
                {photos.length} / {MAX_PHOTO_COUNT}
              </AppText>
            </Touchable>
          </View>
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { height: 110, padding: spacing.xs },
  thirdWidth: { width: '33.3%' },
  halfWidth: { width: '50%' },
  fullWidth: { width: '100%' },
  addSlot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
}));
