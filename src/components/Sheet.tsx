import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../hooks/useLocale';
import { useSheetLifecycle } from '../hooks/useSheetLifecycle';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout, Row } from './Layout';
import type { Action } from './Notice';
import { SheetContainer } from './SheetHost';
import { TextButton } from './TextButton';

/** True inside a Sheet, where text fields need the sheet's own input component. */
export const IsInSheetContext = createContext(false);

const INITIAL_CONTENT_HEIGHT = 320;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  headerAction?: Action;
  /** Pinned under the title, for example a search field. */
  toolbar?: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** Uses the full height, for content whose length changes while the user types. */
  isFullHeight?: boolean;
  /** A change scrolls the content back to the top. */
  scrollResetKey?: string;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in a portal,
 * outside the screen's route and form contexts.
 */
export function Sheet({
  title,
  onClose,
  headerAction,
  toolbar,
  footer,
  isFullHeight,
  scrollResetKey,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const sheetRef = useSheetLifecycle(onClose);

  // The library's dynamic sizing measures only the scroll view, not the pinned parts around it.
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(INITIAL_CONTENT_HEIGHT);
  const [footerHeight, setFooterHeight] = useState(0);
  const maxHeight = useWindowDimensions().height - insets.top - spacing.md;
  const height = isFullHeight
    ? maxHeight
    : Math.min(maxHeight, Math.ceil(headerHeight + contentHeight + footerHeight));

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={[height]}
      enableDynamicSizing={false}
      // Content holds sliders and calendars, whose gestures must not drag the sheet.
      activeOffsetY={[-12, 12]}
      failOffsetX={[-8, 8]}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      containerComponent={SheetContainer}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      backdropComponent={SheetBackdrop}
      onDismiss={() => sheetRef.current && onClose()}
    >
      <IsInSheetContext value>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={layout.fill}
        >
          <View
            onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
            style={styles.header}
          >
            <View style={styles.handle} />
            <Row gap="sm" style={styles.titleRow}>
              <AppText role="heading" variant="section" style={layout.fill}>
                {title}
              </AppText>
              {headerAction && <TextButton {...headerAction} />}
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            {toolbar}
          </View>
          <BottomSheetScrollView key={scrollResetKey} keyboardShouldPersistTaps="handled">
            <View
              onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
              style={styles.content}
            >
              {children}
            </View>
          </BottomSheetScrollView>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        </View>
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background, { pointerEvents }]} />;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  titleRow: { marginRight: -spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
