import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { Column, Row } from '../Layout';

export function GuestCard(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();

  return (
    <Card isFeatured>
      <Row gap="md">
        <IconDisc icon="person" size={56} />
        <Column fill gap="xs">
          <AppText variant="section">{t('account.guestTitle')}</AppText>
          <AppText color="textMuted">{t('account.guestMessage')}</AppText>
        </Column>
      </Row>
      <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
