import type { PropsWithChildren, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from '../contexts/BottomInsetContext';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { spacing } from '../theme';
import { layout } from './Layout';

/** A screen's padded, scrolling content. */
export function ScrollContent({
  isRefreshable,
  children,
}: PropsWithChildren<{ isRefreshable?: boolean }>): ReactNode {
  const refreshProps = usePullToRefresh();
  const paddingBottom = spacing.lg + useBottomInset();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? <RefreshControl {...refreshProps} /> : undefined}
      contentContainerStyle={[layout.screenContent, styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
