import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { useLinks } from '../../hooks/useLinks';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { layout, Row } from '../Layout';
import { Touchable } from '../Touchable';

/** The logo and links that Mapbox's terms require on every map. */
export function MapboxAttribution(): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { openWebPage } = useLinks();
  const logoUrl = process.env.EXPO_PUBLIC_MAPBOX_LOGO_URL;
  const links = [
    { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
    { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { label: t('map.improve'), url: 'https://www.mapbox.com/map-feedback/' },
  ];

  return (
    <Row gap="sm" style={[styles.attribution, layout.wrap]}>
      {!!logoUrl && (
        <Image
          source={logoUrl}
          accessibilityLabel="Mapbox"
          contentFit="contain"
          style={styles.logo}
        />
      )}
      {links.map(({ label, url }) => (
        <Touchable
          key={url}
          role="link"
          hitSlop={{ top: spacing.lg, bottom: spacing.lg }}
          onPress={() => openWebPage(url)}
        >
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  attribution: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderBottomRightRadius: radii.tag,
    backgroundColor: colors.surface,
  },
  logo: { width: 65, height: 20 },
}));
