import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { useLocale } from '../hooks/useLocale';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import type { Action } from './Notice';

interface StateMessageProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  /** The one next step. */
  action?: Action;
}

/** Fills the content area of an empty, failed, offline or signed-out screen. */
export function StateMessage({
  icon,
  title,
  message,
  action,
  children,
}: StateMessageProps): ReactNode {
  const styles = useStyles();
  const { language } = useLocale();
  const isShortScreen = useIsShortScreen();

  return (
    <View style={[styles.container, isShortScreen && styles.shortContainer]}>
      <View style={styles.illustration}>
        <View style={[StyleSheet.absoluteFill, styles.outerRing]} />
        <IconDisc icon={icon} size={isShortScreen ? 48 : 96} />
      </View>
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      {!!message && (
        <AppText
          color="textMuted"
          align="center"
          style={language === 'ja' && styles.japaneseMessage}
        >
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  shortContainer: { paddingVertical: 0 },
  // At full width, a typical Japanese sentence leaves one or two characters on its second line.
  japaneseMessage: { maxWidth: 260 },
  illustration: { padding: spacing.lg, marginBottom: spacing.sm },
  outerRing: { borderRadius: radii.round, backgroundColor: colors.primaryTint, opacity: 0.45 },
  action: { minWidth: 180, marginTop: spacing.md },
}));
