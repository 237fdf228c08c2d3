import type { ReactNode } from 'react';

import { useLinks } from '../../hooks/useLinks';
import { useLocale } from '../../hooks/useLocale';
import type { ShopSummary } from '../../services/generated';
import { IconButton } from '../IconButton';
import { Divider } from '../Layout';
import { ShopContactLines } from '../shops/ShopContactLines';
import { ShopLinkCard } from '../shops/ShopLinkCard';

export function BookedShopCard({ shop }: { shop: ShopSummary }): ReactNode {
  const { t } = useLocale();
  const { dialPhone } = useLinks();

  return (
    <ShopLinkCard
      shop={shop}
      accessory={
        <IconButton
          icon="call"
          variant="tinted"
          label={t('bookings.detail.callShop')}
          onPress={() => dialPhone(shop.phone)}
        />
      }
    >
      <Divider />
      <ShopContactLines shop={shop} />
    </ShopLinkCard>
  );
}
