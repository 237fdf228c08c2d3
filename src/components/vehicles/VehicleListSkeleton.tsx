import type { ReactNode } from 'react';

import { radii } from '../../theme';
import { Card } from '../Card';
import { Column, Divider, Row } from '../Layout';
import { Skeleton, SkeletonBlock } from '../Skeleton';

export function VehicleListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <VehicleCardSkeleton />
      <VehicleCardSkeleton />
    </Skeleton>
  );
}

function VehicleCardSkeleton(): ReactNode {
  return (
    <Card>
      <Row>
        <Column fill gap="sm">
          <SkeletonBlock width="70%" height={20} />
          <SkeletonBlock width="45%" />
          <SkeletonBlock width="62%" height={24} />
        </Column>
        <SkeletonBlock width="42%" height={60} radius={radii.card} />
      </Row>
      <Divider />
      <SkeletonBlock width="60%" height={16} />
      <SkeletonBlock height={8} />
      <SkeletonBlock width="75%" />
    </Card>
  );
}
