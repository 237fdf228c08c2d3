import { type ReactNode, useState } from 'react';

import { radii } from '../../theme';
import { Card } from '../Card';
import type { QueryState } from '../QueryContent';
import { QueryScreen } from '../QueryScreen';
import { Skeleton, SkeletonBlock } from '../Skeleton';

interface EditorLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/**
 * Opens an editor on the first settled result of `query`, and ignores later ones.
 * A save replaces every field, so starting from a stale cache would undo a colleague's edit.
 */
export function EditorLoader<Data>({ title, query, children }: EditorLoaderProps<Data>): ReactNode {
  const [data, setData] = useState<Data>();
  if (!data && query.data && !query.isFetching && !query.isPaused && !query.error) {
    setData(query.data);
  }

  return (
    <QueryScreen title={title} query={{ ...query, data }} skeleton={<FormSkeleton />}>
      {children}
    </QueryScreen>
  );
}

function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      {(['40%', '55%', '35%'] as const).map((titleWidth) => (
        <Card key={titleWidth}>
          <SkeletonBlock width={titleWidth} height={22} />
          <SkeletonBlock height={50} radius={radii.field} />
          <SkeletonBlock height={50} radius={radii.field} />
        </Card>
      ))}
    </Skeleton>
  );
}
