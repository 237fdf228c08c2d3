import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useShop } from '../../hooks/useShops';
import type { ConsoleSegment } from '../../navigation/types';
import { IconButton } from '../IconButton';
import { PageHeader } from '../PageHeader';
import { SegmentedControl } from '../SegmentedControl';

const SEGMENTS: ConsoleSegment[] = ['requests', 'records', 'coupons', 'profile'];

const ACTION_BY_SEGMENT = {
  requests: undefined,
  records: { icon: 'add', labelKey: 'console.records.create', route: 'WorkRecordEditor' },
  coupons: { icon: 'add', labelKey: 'console.coupons.create', route: 'CouponEditor' },
  profile: {
    icon: { material: 'pencil' },
    labelKey: 'console.profile.edit',
    route: 'ShopProfileEditor',
  },
} as const;

interface ConsoleHeaderProps {
  shopId: string;
  segment: ConsoleSegment;
  onChangeSegment: (segment: ConsoleSegment) => void;
}

export function ConsoleHeader({ shopId, segment, onChangeSegment }: ConsoleHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const shop = useShop(shopId).data;
  const action = ACTION_BY_SEGMENT[segment];

  return (
    <PageHeader
      overline={t('console.title')}
      title={shop?.name ?? t('console.yourShop')}
      action={
        action && (
          <IconButton
            variant="filled"
            icon={action.icon}
            label={t(action.labelKey)}
            onPress={() => navigation.navigate(action.route)}
          />
        )
      }
    >
      <SegmentedControl
        values={SEGMENTS}
        selectedValue={segment}
        getLabel={(value) => t(`console.segments.${value}`)}
        onChange={onChangeSegment}
      />
    </PageHeader>
  );
}
