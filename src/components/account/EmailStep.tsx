import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRequestSignInCode } from '../../hooks/useSignIn';
import type { SignInCodeRequest } from '../../services/generated';
import { zSignInCodeRequest } from '../../services/generated/zod.gen';
import { spacing } from '../../theme';
import { applySubmitError } from '../../utils/formErrors';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormTextField } from '../form/FormTextField';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { TextButton } from '../TextButton';
import { SignInLayout } from './SignInLayout';

const emailFormSchema = z.object({ email: z.string().trim().pipe(zSignInCodeRequest.shape.email) });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const codeRequest = useRequestSignInCode();
  const form = useSchemaForm(emailFormSchema, { email: initialEmail });
  const { errors, isSubmitting } = form.formState;

  async function requestCode(values: SignInCodeRequest): Promise<void> {
    try {
      await codeRequest.mutateAsync(values);
      onCodeSent(values.email);
    } catch (error) {
      applySubmitError(form, error);
    }
  }

  function submitForm(): void {
    if (isOnline && !isSubmitting) void form.handleSubmit(requestCode)();
  }

  return (
    <SignInLayout
      title={t('signIn.emailTitle')}
      onBack={navigation.goBack}
      footer={<ConsentLinks />}
    >
      <AppText color="textMuted">{t('signIn.emailMessage')}</AppText>
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        placeholder="name@example.com"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {!errors.email && !!errors.root?.message && (
        <Notice tone="danger" message={errors.root.message} />
      )}
      <Button
        label={t('signIn.sendCode')}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </SignInLayout>
  );
}

function ConsentLinks(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();

  return (
    <Column>
      <AppText variant="caption" color="onBrandMuted" align="center">
        {t('signIn.consent')}
      </AppText>
      <Row style={styles.links}>
        {(['terms', 'privacy'] as const).map((document) => (
          <TextButton
            key={document}
            label={t(`legal.${document}.title`)}
            color="goldBright"
            onPress={() => navigation.navigate('LegalDocument', { document })}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xl },
});
