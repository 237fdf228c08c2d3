import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createThemedStyles, radii, spacing } from '../../theme';
import { layout } from '../Layout';
import { BackButton, NavigationHeader } from '../NavigationHeader';
import { PhotoCarousel } from '../PhotoCarousel';

const PHOTO_HEIGHT = 224;
/** The scroll offset at which the photo has passed under the header. */
const HEADER_REVEAL_OFFSET = 150;

interface PhotoHeroScrollViewProps extends PropsWithChildren {
  title: string;
  photoUrls: string[];
  /** False when the screen shows its own header above the photos. */
  isUnderStatusBar: boolean;
}

/** Content that slides over full-width photos. A header appears once they have scrolled away. */
export function PhotoHeroScrollView({
  title,
  photoUrls,
  isUnderStatusBar,
  children,
}: PhotoHeroScrollViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <>
      <ScrollView
        scrollEventThrottle={32}
        refreshControl={<RefreshControl {...refreshProps} />}
        onScroll={(event) =>
          setIsScrolled(event.nativeEvent.contentOffset.y > HEADER_REVEAL_OFFSET)
        }
      >
        <PhotoCarousel
          photoUrls={photoUrls}
          height={PHOTO_HEIGHT + (isUnderStatusBar ? insets.top : 0)}
          bottomOverlap={radii.sheet}
        />
        <View style={[layout.screenContent, styles.content]}>{children}</View>
      </ScrollView>
      {isUnderStatusBar && isScrolled && (
        <View style={styles.header}>
          <NavigationHeader title={title} />
        </View>
      )}
      {isUnderStatusBar && !isScrolled && (
        <>
          <View style={[styles.header, styles.statusBarScrim, { height: insets.top }]} />
          <View style={[styles.backButton, { top: insets.top + spacing.xs }]}>
            <BackButton variant="floating" />
          </View>
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: { position: 'absolute', top: 0, left: 0, right: 0 },
  statusBarScrim: { backgroundColor: colors.background, opacity: 0.35 },
  backButton: { position: 'absolute', left: spacing.lg },
}));
