import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../src/components/AppText';
import { navigationRef } from '../src/navigation/navigationRef';
import { client } from '../src/services/generated/client.gen';
import { zSignInCodeRequest } from '../src/services/generated/zod.gen';
import { lightColors, radii, shadows, spacing } from '../src/theme';

/** Resolves to undefined on the stub server, which sends no mail. */
async function fetchMailedCode(apiUrl: string, email: string): Promise<string | undefined> {
  const query = new URLSearchParams({ to: email.normalize('NFKC').trim() });
  const response = await fetch(`${apiUrl}/dev/mail?${query}`);
  if (!response.ok) return undefined;
  const { items } = (await response.json()) as { items: { subject: string }[] };
  return items[0]?.subject.match(/\d{6}/)?.[0];
}

/** Stands in for a mail app: shows the code that this tab requested, until the screen changes. */
export function SignInCodeBanner({ apiUrl }: { apiUrl: string }): ReactNode {
  const [code, setCode] = useState<string>();

  useEffect(() => {
    const interceptorId = client.interceptors.response.use((response, _request, options) => {
      if (response.ok && options.url === '/auth/code') {
        const { email } = zSignInCodeRequest.parse(options.body);
        fetchMailedCode(apiUrl, email).then(setCode, () => setCode(undefined));
      }
      return response;
    });
    return () => client.interceptors.response.eject(interceptorId);
  }, [apiUrl]);

  useEffect(() => navigationRef.addListener('state', () => setCode(undefined)), []);

  if (!code) return null;
  return (
    <View role="status" aria-label="Development mail" style={styles.banner}>
      <AppText variant="caption" weight={600} color="onGold">
        Development mail: your code
      </AppText>
      <AppText variant="price" color="onGold" style={styles.code}>
        {code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: lightColors.goldBright,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  code: { letterSpacing: 3, pointerEvents: 'auto', userSelect: 'all' },
});
