import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AdPlacement } from '../../services/generated';
import { spacing } from '../../theme';
import { AdBanner } from './AdBanner';

const AD_ROW_INDEX = 3;

interface ListAdProps {
  placement: AdPlacement;
  rowIndex: number;
}

/** Goes under every row of a list, and renders the list's one ad under row `AD_ROW_INDEX`. */
export function ListAd({ placement, rowIndex }: ListAdProps): ReactNode {
  return rowIndex === AD_ROW_INDEX && <AdBanner placement={placement} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md },
});
