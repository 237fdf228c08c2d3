import { type ReactNode, useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { CarName, CatalogMake } from '../../services/generated';
import { toCarName } from '../../utils/carCatalog';
import { SearchField } from '../form/SearchField';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { CatalogOptions } from './CatalogOptions';
import { ModelOptions } from './ModelOptions';
import { UnlistedCarForm } from './UnlistedCarForm';

interface CarPickerSheetProps {
  /** Offered above the makes. */
  savedCars?: CarName[];
  /** Allows a make alone, which is selected with empty model names. */
  isModelOptional?: boolean;
  onSelect: (car: CarName) => void;
  onClose: () => void;
}

/** Picks a make and then a model, a model directly by searching, or an unlisted car by typing. */
export function CarPickerSheet({
  savedCars = [],
  isModelOptional = false,
  onSelect,
  onClose,
}: CarPickerSheetProps): ReactNode {
  const { t, formatCarName } = useLocale();
  const [make, setMake] = useState<CatalogMake>();
  const [isUnlisted, setIsUnlisted] = useState(false);
  const [searchText, setSearchText] = useState('');
  const keyword = searchText.trim();
  const makeName = make && formatCarName(toCarName(make));

  function selectMake(nextMake: CatalogMake | undefined): void {
    setMake(nextMake);
    setSearchText('');
  }

  function selectCar(car: CarName): void {
    onClose();
    onSelect(car);
  }

  if (isUnlisted) {
    return (
      <Sheet
        isFullHeight
        title={t('catalog.unlisted')}
        headerAction={{ label: t('catalog.backToList'), onPress: () => setIsUnlisted(false) }}
        onClose={onClose}
      >
        <UnlistedCarForm
          defaultValues={{ make: makeName ?? '', model: keyword }}
          isModelOptional={isModelOptional}
          onSubmit={selectCar}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      isFullHeight
      title={makeName ?? t('catalog.title')}
      headerAction={make && { label: t('catalog.allMakes'), onPress: () => selectMake(undefined) }}
      scrollResetKey={`${make?.name} ${keyword}`}
      toolbar={
        <SearchField
          value={searchText}
          placeholder={t(make ? 'catalog.searchModels' : 'catalog.searchCars')}
          onChangeText={setSearchText}
        />
      }
      onClose={onClose}
    >
      {make ? (
        <ModelOptions
          make={make}
          keyword={keyword}
          isModelOptional={isModelOptional}
          onSelect={selectCar}
        />
      ) : (
        <CatalogOptions
          keyword={keyword}
          savedCars={savedCars}
          onSelectMake={selectMake}
          onSelectCar={selectCar}
        />
      )}
      <ListRow
        icon="create-outline"
        title={t('catalog.unlisted')}
        subtitle={t('catalog.unlistedHint')}
        onPress={() => setIsUnlisted(true)}
      />
    </Sheet>
  );
}
