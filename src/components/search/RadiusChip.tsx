import { type ReactNode, useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { updateSearch, useSearchStore } from '../../stores/searchStore';
import { RADIUS_STEPS_KM } from '../../utils/searchRadius';
import { Chip } from '../Chip';
import { OptionSheet } from '../OptionSheet';

export function RadiusChip(): ReactNode {
  const { t } = useLocale();
  const selectedRadiusKm = useSearchStore((state) => state.radiusKm);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatRadius = (radiusKm: number): string => t('shops.radiusValue', { radiusKm });

  return (
    <>
      <Chip
        kind="menu"
        label={formatRadius(selectedRadiusKm)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('shops.radius')}
          values={RADIUS_STEPS_KM}
          selectedValue={selectedRadiusKm}
          getLabel={formatRadius}
          onSelect={(radiusKm) => updateSearch({ radiusKm })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
