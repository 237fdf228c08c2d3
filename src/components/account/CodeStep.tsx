import { type ReactNode, useState } from 'react';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useSignIn } from '../../hooks/useSignIn';
import { getSubmitErrorMessage, RefusalError } from '../../services/apiError';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../utils/signInCode';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Layout';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInLayout } from './SignInLayout';

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const signIn = useSignIn();
  const [text, setText] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const enteredCode = extractSignInCode(text);
  const isSubmitting = signIn.isPending || signIn.isSuccess;
  useHardwareBack(onBack);

  function canSubmitCode(code: string): boolean {
    return isOnline && code.length === SIGN_IN_CODE_LENGTH;
  }

  function submitCode(code: string): void {
    signIn.mutate(
      { email, code },
      {
        onError(error) {
          // After a network failure the same code is still valid, so it stays.
          if (error instanceof RefusalError) setText('');
        },
      },
    );
  }

  function handleChangeText(newText: string): void {
    if (isSubmitting) return;
    setText(newText);
    signIn.reset();
    const newCode = extractSignInCode(newText);
    if (newCode !== enteredCode && canSubmitCode(newCode)) submitCode(newCode);
  }

  function handleCodeResent(): void {
    handleChangeText('');
    setResendCount(resendCount + 1);
  }

  return (
    <SignInLayout title={t('signIn.codeTitle')} onBack={onBack}>
      <Column aria-live="polite">
        <AppText color="textMuted">
          {t(resendCount > 0 ? 'signIn.newCodeMessage' : 'signIn.codeMessage')}
        </AppText>
        <AppText weight={600}>{email}</AppText>
      </Column>
      <CodeInput
        text={text}
        error={signIn.error ? getSubmitErrorMessage(signIn.error) : undefined}
        onChangeText={handleChangeText}
      />
      <Button
        label={t('common.signIn')}
        isLoading={isSubmitting}
        isDisabled={!canSubmitCode(enteredCode)}
        onPress={() => submitCode(enteredCode)}
      />
      <ResendCodeButton key={resendCount} email={email} onCodeSent={handleCodeResent} />
    </SignInLayout>
  );
}
