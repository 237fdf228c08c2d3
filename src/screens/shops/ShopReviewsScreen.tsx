import type { ReactElement, ReactNode } from 'react';

import { NavigationHeader } from '../../components/NavigationHeader';
import { PagedList } from '../../components/PagedList';
import { RatingSummary } from '../../components/reviews/RatingSummary';
import { ReviewCard } from '../../components/reviews/ReviewCard';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { StateMessage } from '../../components/StateMessage';
import { useLocale } from '../../hooks/useLocale';
import { useShopReviews } from '../../hooks/useReviews';
import { useShop } from '../../hooks/useShops';
import type { StackScreenProps } from '../../navigation/types';
import type { Review } from '../../services/generated';

function renderReview({ item }: { item: Review }): ReactElement {
  return <ReviewCard review={item} />;
}

export function ShopReviewsScreen({
  navigation,
  route,
}: StackScreenProps<'ShopReviews'>): ReactNode {
  const { t } = useLocale();
  const { shopId } = route.params;
  const reviewsQuery = useShopReviews(shopId);
  const shop = useShop(shopId).data;
  const hasReviews = !!shop?.reviewCount;

  return (
    <Screen header={<NavigationHeader title={t('reviews.title')} />} query={reviewsQuery}>
      <PagedList
        query={reviewsQuery}
        renderItem={renderReview}
        header={hasReviews && <RatingSummary shop={shop} />}
        skeleton={<SkeletonCards imageSize={40} />}
        emptyState={
          <StateMessage
            icon="chatbubbles-outline"
            title={t(hasReviews ? 'reviews.allHidden' : 'reviews.emptyTitle')}
            message={hasReviews ? undefined : t('reviews.emptyMessage')}
            action={{
              label: t('reviews.viewShop'),
              onPress: () => navigation.popTo('ShopDetail', { shopId }, { merge: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
