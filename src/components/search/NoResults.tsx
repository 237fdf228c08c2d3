import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useSearchArea } from '../../hooks/useSearchArea';
import { updateSearch, useSearchStore } from '../../stores/searchStore';
import { getWiderRadiusKm } from '../../utils/searchRadius';
import type { IconName } from '../Icon';
import { StateMessage } from '../StateMessage';
import { TextButton } from '../TextButton';

interface NoResultsProps {
  icon: IconName;
  title: string;
  /** Omit it when no filter is set. */
  onClearFilters?: () => void;
}

/** The empty state of a search. It offers a wider radius or, at the maximum, another area. */
export function NoResults({ icon, title, onClearFilters }: NoResultsProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const area = useSearchArea();
  const radiusKm = useSearchStore((state) => state.radiusKm);
  const widerRadiusKm = getWiderRadiusKm(radiusKm);
  const action = widerRadiusKm
    ? {
        label: t('shops.searchWithin', { radiusKm: widerRadiusKm }),
        onPress: () => updateSearch({ radiusKm: widerRadiusKm }),
      }
    : { label: t('area.changeTitle'), onPress: () => navigation.navigate('AreaPicker') };

  return (
    <StateMessage
      icon={icon}
      title={title}
      message={t('shops.emptyMessage', { radiusKm, area: area.shortName })}
      action={action}
    >
      {onClearFilters && <TextButton label={t('shops.clearFilters')} onPress={onClearFilters} />}
    </StateMessage>
  );
}
