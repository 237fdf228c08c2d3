import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../../../hooks/useLocale';
import { useShop } from '../../../hooks/useShops';
import { radii } from '../../../theme';
import { Card } from '../../Card';
import { Notice } from '../../Notice';
import { QueryContent } from '../../QueryContent';
import { Screen } from '../../Screen';
import { ScrollContent } from '../../ScrollContent';
import { SectionHeader } from '../../SectionHeader';
import { ShopLocationSection } from '../../shops/ShopLocationSection';
import { ShopServicesSection } from '../../shops/ShopServicesSection';
import { WeeklyHoursTable } from '../../shops/WeeklyHoursTable';
import { Skeleton, SkeletonBlock } from '../../Skeleton';
import { ProfileSummaryCard } from './ProfileSummaryCard';

export function ProfileSegment({ shopId }: { shopId: string }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const shopQuery = useShop(shopId);
  const addAction = {
    label: t('console.profile.add'),
    onPress: () => navigation.navigate('ShopProfileEditor'),
  };

  return (
    <Screen query={shopQuery}>
      <ScrollContent isRefreshable>
        <QueryContent query={shopQuery} skeleton={<ProfileSkeleton />}>
          {(shop) => (
            <>
              {shop.photoUrls.length === 0 && (
                <Notice icon="images" message={t('console.profile.noPhotos')} action={addAction} />
              )}
              <ProfileSummaryCard shop={shop} />
              <SectionHeader title={t('console.hours.title')} />
              <Card>
                {shop.weeklyHours.length === 0 && (
                  <Notice icon="time" message={t('console.hours.noneSet')} action={addAction} />
                )}
                <WeeklyHoursTable shop={shop} />
              </Card>
              <ShopServicesSection shop={shop} />
              <ShopLocationSection shop={shop} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function ProfileSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={320} radius={radii.card} />
      <SkeletonBlock width="40%" height={20} />
      <SkeletonBlock height={200} radius={radii.card} />
    </Skeleton>
  );
}
