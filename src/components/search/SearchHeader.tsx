import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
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
  const selectedSegment = useSearchStore((state) => state.segment);

  return (
    <PageHeader style={styles.header}>
      {searchBar}
      <SegmentedControl
        values={SEGMENTS}
        selectedValue={selectedSegment}
        getLabel={(segment) => t(`shops.segments.${segment}`)}
        onChange={(segment) => updateSearch({ segment })}
      />
      <ChipRail>{children}</ChipRail>
    </PageHeader>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
