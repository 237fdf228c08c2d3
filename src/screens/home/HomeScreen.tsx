import type { ReactNode } from 'react';

import { AdBanner } from '../../components/ads/AdBanner';
import { ArticlesSection } from '../../components/articles/ArticlesSection';
import { NearbyCouponsSection } from '../../components/coupons/NearbyCouponsSection';
import { HomeHeader } from '../../components/home/HomeHeader';
import { PurposeTiles } from '../../components/home/PurposeTiles';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { InspectionCountdownCard } from '../../components/vehicles/InspectionCountdownCard';
import { RecentWorkSection } from '../../components/workRecords/RecentWorkSection';

/** Each section loads on its own, so one failure leaves the others usable. */
export function HomeScreen(): ReactNode {
  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent isRefreshable>
        <PurposeTiles />
        <InspectionCountdownCard />
        <NearbyCouponsSection />
        <RecentWorkSection />
        <AdBanner placement="home" />
        <ArticlesSection />
      </ScrollContent>
    </Screen>
  );
}
