import type { ReactNode } from 'react';

import { useCatalog } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import type { CarName, CatalogMake } from '../../services/generated';
import { getDistinctCarNames, searchMakes, searchModels } from '../../utils/carCatalog';
import { ListRow } from '../ListRow';
import { QueryContent } from '../QueryContent';
import { SkeletonRows } from '../Skeleton';
import { getBilingualLabels } from './getBilingualLabels';
import { NoMatchesText, OptionGroup } from './OptionGroup';

/** Bounds the rows that one keystroke renders. A single letter matches most of the catalogue. */
const MAX_MODEL_MATCH_COUNT = 30;

interface CatalogOptionsProps {
  keyword: string;
  savedCars: CarName[];
  onSelectMake: (make: CatalogMake) => void;
  onSelectCar: (car: CarName) => void;
}

/** The first step of the car picker: saved cars and makes or, with a keyword, the matches. */
export function CatalogOptions({
  keyword,
  savedCars,
  onSelectMake,
  onSelectCar,
}: CatalogOptionsProps): ReactNode {
  const { t, language, formatCarName } = useLocale();
  const catalogQuery = useCatalog();
  const catalog = catalogQuery.data ?? [];
  const makes = searchMakes(catalog, keyword);
  const cars = keyword ? searchModels(catalog, keyword).slice(0, MAX_MODEL_MATCH_COUNT) : [];

  function renderCar(car: CarName): ReactNode {
    return (
      <ListRow
        key={`${car.make} ${car.model}`}
        icon={keyword ? undefined : 'car'}
        title={formatCarName(car)}
        accessory={false}
        onPress={() => onSelectCar(car)}
      />
    );
  }

  return (
    <>
      {!keyword && (
        <OptionGroup title={t('catalog.savedCars')}>
          {getDistinctCarNames(savedCars).map(renderCar)}
        </OptionGroup>
      )}
      <QueryContent isInline query={catalogQuery} skeleton={<SkeletonRows />}>
        {() => (
          <>
            <OptionGroup title={t('catalog.makes')}>
              {makes.map((make) => (
                <ListRow
                  key={make.name}
                  {...getBilingualLabels(make.name, make.nameJa, language)}
                  onPress={() => onSelectMake(make)}
                />
              ))}
            </OptionGroup>
            <OptionGroup title={t('catalog.models')}>{cars.map(renderCar)}</OptionGroup>
            {makes.length + cars.length === 0 && <NoMatchesText keyword={keyword} />}
          </>
        )}
      </QueryContent>
    </>
  );
}
