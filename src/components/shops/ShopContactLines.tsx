import type { ReactNode } from 'react';

import type { ShopSummary } from '../../services/generated';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, layout, Row } from '../Layout';

/** The address and phone number, selectable so that they can be copied. */
export function ShopContactLines({ shop }: { shop: ShopSummary }): ReactNode {
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Icon name="location-outline" size={18} color="textMuted" />
        <AppText selectable style={layout.fill}>
          {shop.address}
        </AppText>
      </Row>
      <Row gap="sm">
        <Icon name="call-outline" size={18} color="textMuted" />
        <AppText selectable style={layout.fill}>
          {shop.phone}
        </AppText>
      </Row>
    </Column>
  );
}
