import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { getSegmentChanges } from '../../stores/searchSegments';
import { type SearchSegment, updateSearch, useSearchStore } from '../../stores/searchStore';
import { spacing } from '../../theme';
import { ChipRail } from '../Chip';
import { PageHeader } from '../PageHeader';
import { SegmentedControl } from '../SegmentedControl';

const SEGMENTS: SearchSegment[] = ['shops', 'workRecords', 'coupons'];

/** The header of the Search tab: a search bar, the segments, and the filter chips given as children. */
export function SearchHeader({
  searchBar,
  children,
}: PropsWithChildren<{ searchBar: ReactNode }>): ReactNode {
  const { t } = useLocale();
  const search = useSearchStore();

  return (
    <PageHeader style={styles.header}>
      {searchBar}
      <SegmentedControl
        values={SEGMENTS}
        selectedValue={search.segment}
        getLabel={(segment) => t(`shops.segments.${segment}`)}
        onChange={(segment) => updateSearch(getSegmentChanges(search, segment))}
      />
      <ChipRail>{children}</ChipRail>
    </PageHeader>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
