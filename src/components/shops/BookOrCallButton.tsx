import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLinks } from '../../hooks/useLinks';
import { useLocale } from '../../hooks/useLocale';
import { useStartBooking } from '../../hooks/useStartBooking';
import type { BookingPrefill } from '../../navigation/types';
import type { ShopSummary } from '../../services/generated';
import { Button } from '../Button';
import { layout, Row } from '../Layout';

interface BookOrCallButtonProps {
  shop: ShopSummary;
  prefill: BookingPrefill;
  bookLabel: string;
  /** Also shows Call beside Book. */
  hasCallButton?: boolean;
}

/** Opens the booking form, or offers Call when the shop cannot take this booking in the app. */
export function BookOrCallButton({
  shop,
  prefill,
  bookLabel,
  hasCallButton,
}: BookOrCallButtonProps): ReactNode {
  const { t } = useLocale();
  const { dialPhone } = useLinks();
  const { canBook, startBooking } = useStartBooking();

  if (!canBook(shop, prefill.service)) {
    return (
      <Button icon="call" label={t('shops.callToBook')} onPress={() => dialPhone(shop.phone)} />
    );
  }
  return (
    <Row gap="md">
      {hasCallButton && (
        <Button
          variant="outline"
          icon="call"
          label={t('common.call')}
          onPress={() => dialPhone(shop.phone)}
          style={styles.callButton}
        />
      )}
      <Button
        icon={hasCallButton ? 'calendar' : undefined}
        label={bookLabel}
        onPress={() => startBooking({ ...prefill, shopId: shop.id })}
        style={layout.fill}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  callButton: { minWidth: '36%' },
});
