import type { ReactNode } from 'react';

import { radii } from '../../theme';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Skeleton, SkeletonBlock } from '../Skeleton';

const CARD_COUNT = 3;

export function BookingListSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={44} height={44} radius={radii.round} />
            <Column fill gap="sm">
              <SkeletonBlock width="60%" height={16} />
              <SkeletonBlock width="40%" />
            </Column>
          </Row>
          <SkeletonBlock height={36} radius={radii.field} />
          <SkeletonBlock width="50%" height={16} />
        </Card>
      ))}
    </Skeleton>
  );
}
