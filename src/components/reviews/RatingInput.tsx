import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';

const RATING_NAMES = ['poor', 'fair', 'good', 'great', 'best'] as const;

interface RatingInputProps {
  /** 0 until the user has chosen. */
  rating: number;
  error: string | undefined;
  onChange: (rating: number) => void;
}

export function RatingInput({ rating, error, onChange }: RatingInputProps): ReactNode {
  const { t } = useLocale();
  const ratingName = RATING_NAMES[rating - 1];

  return (
    <Column gap="xs" style={styles.container}>
      <Row role="radiogroup" aria-label={t('reviews.write.question')}>
        {RATING_NAMES.map((name, index) => (
          <Touchable
            key={name}
            hasHaptics
            role="radio"
            aria-checked={name === ratingName}
            aria-label={t('reviews.stars', { count: index + 1 })}
            onPress={() => onChange(index + 1)}
            style={styles.star}
          >
            <Icon
              name={index < rating ? 'star' : 'star-outline'}
              size={40}
              color={index < rating ? 'gold' : 'textMuted'}
            />
          </Touchable>
        ))}
      </Row>
      {error ? (
        <AppText role="alert" variant="label" color="danger">
          {error}
        </AppText>
      ) : (
        <AppText variant="label" color={ratingName ? 'accent' : 'textMuted'}>
          {ratingName ? t(`reviews.write.ratings.${ratingName}`) : t('reviews.write.ratingHint')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  star: { padding: spacing.xs },
});
