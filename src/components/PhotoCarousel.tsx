import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useLocale } from '../hooks/useLocale';
import { createThemedStyles, radii, spacing } from '../theme';
import { toThumbnailUrl } from '../utils/photoUrls';
import { AppText } from './AppText';
import { Photo } from './Photo';

interface PhotoCarouselProps {
  photoUrls: string[];
  height: number;
  /** The height of content that overlaps the bottom edge. The counter stays above it. */
  bottomOverlap?: number;
}

/** Full-width photos that page sideways. */
export function PhotoCarousel({
  photoUrls,
  height,
  bottomOverlap = 0,
}: PhotoCarouselProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [pageIndex, setPageIndex] = useState(0);

  if (photoUrls.length === 0)
    return <Photo url={undefined} placeholderSize={88} style={{ height }} />;

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}>
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        role="group"
        aria-label={t('shops.photos')}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {photoUrls.map((url) => (
          <Photo
            key={url}
            url={url}
            previewUrl={toThumbnailUrl(url)}
            placeholderSize={88}
            style={{ width, height }}
          />
        ))}
      </ScrollView>
      {photoUrls.length > 1 && (
        <View style={[styles.counter, { bottom: bottomOverlap + spacing.md }]}>
          <AppText variant="caption" weight={600} color="onBrand">
            {pageIndex + 1} / {photoUrls.length}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  counter: {
    position: 'absolute',
    right: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
    backgroundColor: colors.scrim,
  },
}));
