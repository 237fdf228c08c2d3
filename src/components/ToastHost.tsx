import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { createThemedStyles, radii, shadows, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import { Touchable } from './Touchable';

/** Keeps a toast above the tab bar or a pinned submit button. */
const BOTTOM_BAR_CLEARANCE = 88;

const toastConfig: ToastConfig = {
  success: (toast) => <ToastCard toast={toast} icon="checkmark" tone="success" />,
  error: (toast) => <ToastCard toast={toast} icon="alert" tone="danger" />,
  info: (toast) => <ToastCard toast={toast} icon="notifications" tone="primary" />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_BAR_CLEARANCE}
    />
  );
}

interface ToastCardProps {
  toast: ToastConfigParams<unknown>;
  icon: IconName;
  tone: Tone;
}

function ToastCard({ toast, icon, tone }: ToastCardProps): ReactNode {
  const styles = useStyles();

  function handlePress(): void {
    toast.hide();
    toast.onPress();
  }

  if (!toast.isVisible) return null;
  return (
    <Touchable onPress={handlePress} style={styles.card}>
      <IconDisc icon={icon} tone={tone} size={32} />
      <Column fill>
        <AppText variant="label">{toast.text1}</AppText>
        {!!toast.text2 && (
          <AppText variant="caption" color="textMuted" numberOfLines={3}>
            {toast.text2}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
