import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { ConfirmationOptions } from '../../src/adapters/types';
import { AppText } from '../../src/components/AppText';
import { Card } from '../../src/components/Card';
import { Row } from '../../src/components/Layout';
import { TextButton } from '../../src/components/TextButton';
import { ThemeProvider } from '../../src/contexts/ThemeProvider';
import { lightColors, spacing } from '../../src/theme';

interface PendingConfirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{ pending?: PendingConfirmation }>(() => ({}));

export function requestDialogConfirmation(options: ConfirmationOptions): Promise<boolean> {
  return new Promise((resolve) =>
    useConfirmationStore.setState({ pending: { ...options, resolve } }),
  );
}

/** Stands in for the system alert, which does nothing in a browser. */
export function ConfirmationDialog(): ReactNode {
  const { pending } = useConfirmationStore();

  function closeDialog(isConfirmed: boolean): void {
    useConfirmationStore.setState({ pending: undefined });
    pending?.resolve(isConfirmed);
  }

  if (!pending) return null;
  return (
    <ThemeProvider>
      <View
        role="alertdialog"
        aria-modal
        aria-label={pending.title}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <Card style={styles.dialog}>
          <AppText variant="section">{pending.title}</AppText>
          <AppText color="textMuted">{pending.message}</AppText>
          <Row style={styles.buttons}>
            <TextButton
              label={pending.cancelLabel}
              color="text"
              onPress={() => closeDialog(false)}
            />
            <TextButton
              label={pending.confirmLabel}
              color="danger"
              onPress={() => closeDialog(true)}
            />
          </Row>
        </Card>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', padding: spacing.xxl, backgroundColor: lightColors.scrim },
  dialog: {
    borderWidth: 1,
    borderColor: lightColors.onBrandOverlay,
    padding: spacing.xl,
    paddingBottom: spacing.md,
  },
  buttons: { flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.xl },
});
