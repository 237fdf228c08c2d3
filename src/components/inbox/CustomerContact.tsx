import type { ReactNode } from 'react';

import { useLinks } from '../../hooks/useLinks';
import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { formatCustomerName } from '../bookings/formatBooking';
import { IconButton } from '../IconButton';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function CallCustomerButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLocale();
  const { dialPhone } = useLinks();

  return (
    <IconButton
      icon="call"
      variant="tinted"
      label={t('inbox.callCustomer', { name: formatCustomerName(booking, t) })}
      onPress={() => dialPhone(booking.contactPhone)}
    />
  );
}

export function CustomerCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLocale();

  return (
    <ListGroup>
      <ListRow
        icon="person"
        tone="neutral"
        title={formatCustomerName(booking, t)}
        subtitle={booking.contactPhone || t('inbox.noPhone')}
        accessory={!!booking.contactPhone && <CallCustomerButton booking={booking} />}
      />
    </ListGroup>
  );
}
