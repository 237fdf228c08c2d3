import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Gradient } from '../Gradient';
import { IconButton } from '../IconButton';
import { Column, layout } from '../Layout';
import { Logo } from '../Logo';
import { StatusBanner } from '../StatusBanner';

/** Keeps the error and the submit button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

interface SignInLayoutProps extends PropsWithChildren {
  title: string;
  onBack: () => void;
  /** Shown on the gradient, under the card. */
  footer?: ReactNode;
}

export function SignInLayout({ title, onBack, footer, children }: SignInLayoutProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = useIsShortScreen();

  return (
    <Gradient name="header" style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          variant="onBrand"
          onPress={onBack}
        />
      </View>
      <View style={styles.banner}>
        <StatusBanner />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Column gap="sm" style={[styles.brand, isCompact && layout.row]}>
          <Logo size={isCompact ? 40 : 72} />
          <AppText variant="pageTitle" color="onBrand">
            {t('common.appName')}
          </AppText>
        </Column>
        <View style={styles.goldRule}>
          <Card style={styles.card}>
            <AppText role="heading" variant="section" style={styles.title}>
              {title}
            </AppText>
            {children}
          </Card>
        </View>
        {footer}
      </KeyboardAwareScrollView>
    </Gradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  banner: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  brand: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm },
  goldRule: { paddingTop: spacing.xs, borderRadius: radii.sheet, backgroundColor: colors.gold },
  card: { gap: spacing.lg, padding: 20, borderRadius: radii.sheet - 2 },
  title: { marginBottom: -spacing.sm },
}));
