import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Column, Row } from './Layout';
import { Photo } from './Photo';
import { Tag } from './Tag';

interface PhotoTileProps extends PropsWithChildren {
  thumbnailUrl: string | undefined;
  placeholderIcon: IconName;
  /** A tag over the photo's corner. */
  badge?: string;
  onPress: () => void;
}

/** A card with a wide photo above its text. */
export function PhotoTile({
  thumbnailUrl,
  placeholderIcon,
  badge,
  onPress,
  children,
}: PhotoTileProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Photo
        url={thumbnailUrl}
        placeholderIcon={placeholderIcon}
        placeholderSize={52}
        style={styles.photo}
      />
      <Column style={styles.text}>{children}</Column>
      {!!badge && (
        <Row style={styles.badge}>
          <Tag tone="accent" label={badge} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%', gap: 0, padding: 0, overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: 2 },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  text: { flexGrow: 1, justifyContent: 'space-between', gap: 2, padding: spacing.md },
});
