import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { Notice } from '../../components/Notice';
import { useUpdateAccount } from '../../hooks/useAccount';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { StackScreenProps } from '../../navigation/types';
import { zAccountPatch } from '../../services/generated/zod.gen';
import { useUser } from '../../stores/sessionStore';
import { phoneSchema } from '../../utils/phone';
import { showSuccessToast } from '../../utils/toast';

const profileFormSchema = zAccountPatch.pick({ displayName: true }).extend({ phone: phoneSchema });

export function ProfileEditorScreen({ navigation }: StackScreenProps<'ProfileEditor'>): ReactNode {
  const { t } = useLocale();
  const user = useUser();
  const { mutateAsync: updateAccount } = useUpdateAccount();
  const form = useSchemaForm(profileFormSchema, {
    displayName: user?.displayName,
    phone: user?.phone,
  });

  function handleSaved(): void {
    showSuccessToast(t('account.profileSaved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('account.profile')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={updateAccount}
      onSuccess={handleSaved}
    >
      <Card>
        <FormTextField
          isOptional
          control={form.control}
          name="displayName"
          label={t('account.name')}
          hint={t('account.nameHint')}
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormTextField
          isOptional
          control={form.control}
          name="phone"
          label={t('account.phone')}
          hint={t('account.phoneHint')}
          keyboardType="phone-pad"
          autoComplete="tel"
        />
      </Card>
      {user && (
        <Notice
          tone="neutral"
          icon="mail-outline"
          message={t('account.emailNote', { email: user.email })}
        />
      )}
    </FormScreen>
  );
}
