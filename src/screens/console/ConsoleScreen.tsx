import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ConsoleHeader } from '../../components/console/ConsoleHeader';
import { CouponsSegment } from '../../components/console/coupons/CouponsSegment';
import { ProfileSegment } from '../../components/console/profile/ProfileSegment';
import { RecordsSegment } from '../../components/console/records/RecordsSegment';
import { RequestsInbox } from '../../components/inbox/RequestsInbox';
import { Column } from '../../components/Layout';
import type { TabParamList } from '../../navigation/types';
import { useUser } from '../../stores/sessionStore';

export function ConsoleScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Console'>): ReactNode {
  const shopId = useUser()?.shopId;
  const { segment = 'requests', couponState = 'current' } = route.params ?? {};

  if (!shopId) return null;
  return (
    <Column fill>
      <ConsoleHeader
        shopId={shopId}
        segment={segment}
        onChangeSegment={(value) => navigation.setParams({ segment: value })}
      />
      {segment === 'requests' && <RequestsInbox shopId={shopId} />}
      {segment === 'records' && <RecordsSegment shopId={shopId} />}
      {segment === 'coupons' && (
        <CouponsSegment
          shopId={shopId}
          state={couponState}
          onChangeState={(value) => navigation.setParams({ couponState: value })}
        />
      )}
      {segment === 'profile' && <ProfileSegment shopId={shopId} />}
    </Column>
  );
}
