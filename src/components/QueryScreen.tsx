import type { ReactNode } from 'react';

import { radii } from '../theme';
import { NavigationHeader } from './NavigationHeader';
import { QueryContent, type QueryState } from './QueryContent';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { Skeleton, SkeletonBlock } from './Skeleton';

interface QueryScreenProps<Data> {
  /** The header title while there is no data. */
  title: string;
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Returns the whole loaded screen. */
  children: (data: Data) => ReactNode;
}

/** A pushed screen that cannot render until one query has data. */
export function QueryScreen<Data>({
  title,
  query,
  skeleton = <DetailSkeleton />,
  children,
}: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<NavigationHeader title={title} />}>
      <ScrollContent>
        <QueryContent query={query} skeleton={skeleton}>
          {children}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function DetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={180} radius={radii.card} />
      <SkeletonBlock width="65%" height={24} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock height={92} radius={radii.card} />
      <SkeletonBlock height={92} radius={radii.card} />
    </Skeleton>
  );
}
