import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { Review } from '../../services/generated';
import { useUser } from '../../stores/sessionStore';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, layout, Row } from '../Layout';
import { PURPOSE_APPEARANCE } from '../purposeAppearance';
import { Tag } from '../Tag';
import { formatAuthorName } from './formatAuthorName';
import { RatingStars } from './RatingStars';
import { ReviewMenu } from './ReviewMenu';

export function ReviewCard({ review }: { review: Review }): ReactNode {
  const styles = useStyles();
  const { t, formatDate } = useLocale();
  const user = useUser();
  const isOwnReview = !!user && user.id === review.userId;
  const [initial] = review.authorName ?? '';

  return (
    <Card style={styles.card}>
      <Row gap="md" style={styles.header}>
        <View aria-hidden style={styles.avatar}>
          {initial ? (
            <AppText variant="cardTitle" color="primary" maxFontSizeMultiplier={1.3}>
              {initial.toUpperCase()}
            </AppText>
          ) : (
            <Icon name="person" size={18} color="primary" />
          )}
        </View>
        <Column fill>
          <AppText variant="label" numberOfLines={1}>
            {formatAuthorName(review.authorName, t)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatDate(review.createdAt, 'fullDate')}
          </AppText>
        </Column>
        {!isOwnReview && <ReviewMenu key={review.id} review={review} />}
      </Row>
      <Row gap="sm" style={layout.wrap}>
        <RatingStars rating={review.rating} />
        <Tag
          label={t(`workTypes.purposes.${review.service}`)}
          tone={PURPOSE_APPEARANCE[review.service].tone}
        />
      </Row>
      <AppText>{review.text}</AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm },
  header: { marginRight: -spacing.sm },
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
}));
