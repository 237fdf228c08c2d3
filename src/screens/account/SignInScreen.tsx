import { StackActions } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { CodeStep } from '../../components/account/CodeStep';
import { EmailStep } from '../../components/account/EmailStep';
import type { StackScreenProps } from '../../navigation/types';
import { useUser } from '../../stores/sessionStore';

export function SignInScreen({ navigation, route }: StackScreenProps<'SignIn'>): ReactNode {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  const isSignedIn = useUser() !== null;
  const nextRoute = route.params?.nextRoute;

  // An effect, because a private route exists only after the navigator has rendered with a user.
  useEffect(() => {
    if (!isSignedIn) return;
    if (nextRoute) navigation.dispatch(StackActions.replace(nextRoute.name, nextRoute.params));
    else navigation.goBack();
  }, [isSignedIn, nextRoute, navigation]);

  return isCodeSent ? (
    <CodeStep email={email} onBack={() => setProgress({ email, isCodeSent: false })} />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}
