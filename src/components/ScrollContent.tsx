import type { PropsWithChildren, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { layout } from './Layout';

/** A screen's padded, scrolling content. */
export function ScrollContent({
  isRefreshable,
  children,
}: PropsWithChildren<{ isRefreshable?: boolean }>): ReactNode {
  const refreshProps = usePullToRefresh();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? <RefreshControl {...refreshProps} /> : undefined}
      contentContainerStyle={[layout.screenContent, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
