import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useShopReviews } from '../../hooks/useReviews';
import { useShop } from '../../hooks/useShops';
import { flattenPages } from '../../services/queryClient';
import { Notice } from '../Notice';
import { QueryContent } from '../QueryContent';
import { SectionHeader } from '../SectionHeader';
import { SkeletonCards } from '../Skeleton';
import { ReviewCard } from './ReviewCard';

const PREVIEW_REVIEW_COUNT = 3;

export function ShopReviewsSection({ shopId }: { shopId: string }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const reviewsQuery = useShopReviews(shopId);
  const hasReviews = !!useShop(shopId).data?.reviewCount;
  const reviews = flattenPages(reviewsQuery.data).slice(0, PREVIEW_REVIEW_COUNT);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('ShopReviews', { shopId }),
  };

  return (
    <>
      <SectionHeader
        title={t('reviews.title')}
        action={reviews.length > 0 ? seeAllAction : undefined}
      />
      <QueryContent
        isInline
        query={reviewsQuery}
        skeleton={<SkeletonCards count={2} imageSize={40} />}
      >
        {() =>
          reviews.length > 0 ? (
            reviews.map((review) => <ReviewCard key={review.id} review={review} />)
          ) : (
            <Notice
              tone="neutral"
              icon="chatbubbles-outline"
              message={t(hasReviews ? 'reviews.allHidden' : 'reviews.emptyMessage')}
            />
          )
        }
      </QueryContent>
    </>
  );
}
