import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../hooks/useLocale';
import type { IconName } from './Icon';
import { ScrollContent } from './ScrollContent';
import { StateMessage } from './StateMessage';

interface SignInPromptProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Tells a guest what signing in gives on this screen. */
export function SignInPrompt(props: SignInPromptProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();

  return (
    <ScrollContent>
      <StateMessage
        {...props}
        action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    </ScrollContent>
  );
}
