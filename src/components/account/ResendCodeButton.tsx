import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCountdown } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useRequestSignInCode } from '../../hooks/useSignIn';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { showSubmitErrorToast } from '../../utils/toast';
import { AppText } from '../AppText';
import { TextButton } from '../TextButton';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onCodeSent: () => void;
}

/** Counts down from its mount, and then offers a new code. */
export function ResendCodeButton({ email, onCodeSent }: ResendCodeButtonProps): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const codeRequest = useRequestSignInCode();
  const secondsLeft = useCountdown(RESEND_DELAY_SECONDS);

  function requestCode(): void {
    codeRequest.mutate({ email }, { onSuccess: onCodeSent, onError: showSubmitErrorToast });
  }

  return (
    <View style={styles.container}>
      {secondsLeft > 0 ? (
        <AppText color="textMuted" align="center" style={styles.countdown}>
          {t('signIn.resendCountdown', { seconds: String(secondsLeft).padStart(2, '0') })}
        </AppText>
      ) : (
        <TextButton
          label={t('signIn.resend')}
          isDisabled={!isOnline || codeRequest.isPending}
          onPress={requestCode}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, marginVertical: -spacing.sm },
  countdown: { fontVariant: ['tabular-nums'] },
});
