import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { CarName, CatalogMake } from '../../services/generated';
import { searchModels, toCarName } from '../../utils/carCatalog';
import { ListRow } from '../ListRow';
import { getBilingualLabels } from './getBilingualLabels';
import { NoMatchesText, OptionGroup } from './OptionGroup';

interface ModelOptionsProps {
  make: CatalogMake;
  keyword: string;
  isModelOptional: boolean;
  onSelect: (car: CarName) => void;
}

/** The second step of the car picker: the models of one make. */
export function ModelOptions({
  make,
  keyword,
  isModelOptional,
  onSelect,
}: ModelOptionsProps): ReactNode {
  const { t, language, formatCarName } = useLocale();
  const cars = searchModels([make], keyword);
  const anyModel = toCarName(make);

  if (cars.length === 0) return <NoMatchesText keyword={keyword} />;
  return (
    <OptionGroup title={t('catalog.models')}>
      {isModelOptional && !keyword && (
        <ListRow
          title={t('catalog.allModels', { make: formatCarName(anyModel) })}
          accessory={false}
          onPress={() => onSelect(anyModel)}
        />
      )}
      {cars.map((car) => (
        <ListRow
          key={car.model}
          {...getBilingualLabels(car.model, car.modelJa, language)}
          accessory={false}
          onPress={() => onSelect(car)}
        />
      ))}
    </OptionGroup>
  );
}
