import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAd } from '../../hooks/useAds';
import { useLinks } from '../../hooks/useLinks';
import { useLocale } from '../../hooks/useLocale';
import { resolveApiUrl } from '../../services/apiClient';
import type { AdPlacement } from '../../services/generated';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { layout, Row } from '../Layout';
import { ReportSheet } from '../reviews/ReportSheet';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';

interface AdBannerProps {
  placement: AdPlacement;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing without an ad, or when its image cannot be loaded. */
export function AdBanner({ placement, style }: AdBannerProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { openWebPage } = useLinks();
  const ad = useAd(placement);
  const [failedImageUrl, setFailedImageUrl] = useState<string>();
  const [isReporting, setIsReporting] = useState(false);

  if (!ad || ad.imageUrl === failedImageUrl) return null;
  return (
    <View style={[styles.frame, style]}>
      <Row gap="sm" style={styles.caption}>
        <Tag label={t('ads.label')} />
        <AppText
          aria-hidden
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          style={layout.fill}
        >
          {ad.altText}
        </AppText>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('ads.report')}
          onPress={() => setIsReporting(true)}
        />
      </Row>
      <Touchable
        role="link"
        aria-label={t('ads.link', { text: ad.altText })}
        onPress={() => openWebPage(ad.targetUrl)}
      >
        <Image
          source={resolveApiUrl(ad.imageUrl)}
          accessibilityLabel=""
          onError={() => setFailedImageUrl(ad.imageUrl)}
          style={styles.image}
        />
      </Touchable>
      {isReporting && (
        <ReportSheet targetType="ad" targetId={ad.id} onClose={() => setIsReporting(false)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  image: { width: '100%', aspectRatio: 16 / 5, backgroundColor: colors.inset },
  caption: { paddingLeft: spacing.md },
}));
