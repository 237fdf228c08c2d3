import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useLocale } from '../../hooks/useLocale';
import { useCreateReview } from '../../hooks/useReviews';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { Booking } from '../../services/generated';
import { zReviewInput } from '../../services/generated/zod.gen';
import { useUser } from '../../stores/sessionStore';
import { radii } from '../../theme';
import { showSuccessToast } from '../../utils/toast';
import { AppText } from '../AppText';
import { formatBookingJob } from '../bookings/formatBooking';
import { Card } from '../Card';
import { FormScreen } from '../form/FormScreen';
import { FormTextField } from '../form/FormTextField';
import { Column, Divider, Row } from '../Layout';
import { Photo } from '../Photo';
import { formatAuthorName } from './formatAuthorName';
import { RatingInput } from './RatingInput';

const { rating: ratingSchema, text: textSchema } = zReviewInput.shape;
const reviewSchema = z.object({ rating: ratingSchema, text: z.string().trim().pipe(textSchema) });

export function ReviewForm({ booking }: { booking: Booking }): ReactNode {
  const navigation = useNavigation();
  const { t, formatDate } = useLocale();
  const author = formatAuthorName(useUser()?.displayName, t);
  const createReview = useCreateReview(booking);
  const form = useSchemaForm(reviewSchema, { rating: 0, text: '' });
  const rating = useController({ control: form.control, name: 'rating' });

  function finishReview(): void {
    showSuccessToast(t('reviews.write.posted'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('reviews.write.title')}
      form={form}
      submitLabel={t('reviews.write.submit')}
      onSubmit={createReview.mutateAsync}
      onSuccess={finishReview}
    >
      <Card>
        <Row gap="md">
          <Photo url={booking.shop.thumbnailUrl} placeholderSize={24} style={styles.photo} />
          <Column fill>
            <AppText variant="cardTitle" numberOfLines={2}>
              {booking.shop.name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {formatBookingJob(booking, t)} ·{' '}
              {formatDate(booking.confirmedSlot ?? booking.updatedAt, 'fullDate')}
            </AppText>
          </Column>
        </Row>
        <Divider />
        <AppText role="heading" variant="section" align="center">
          {t('reviews.write.question')}
        </AppText>
        <RatingInput
          rating={rating.field.value}
          error={rating.fieldState.error && t('reviews.write.ratingRequired')}
          onChange={rating.field.onChange}
        />
      </Card>
      <Card>
        <FormTextField
          multiline
          control={form.control}
          name="text"
          label={t('reviews.write.text')}
          placeholder={t('reviews.write.textPlaceholder')}
          hint={t('reviews.write.publicHint', { author, minLength: textSchema.minLength })}
          counterLimit={textSchema.maxLength}
        />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  photo: { width: 52, height: 52, borderRadius: radii.field },
});
