import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { WorkCategory } from '../../services/generated';
import { ALL_PART_CATEGORIES, ALL_REPAIR_TYPES } from '../../utils/workTypes';
import { Chip, ChipGroup } from '../Chip';
import { Field } from '../form/Field';
import { Sheet } from '../Sheet';

const CATEGORY_GROUPS = [
  { name: 'maintenance', categories: ['inspection', 'oil_change'] },
  { name: 'parts', categories: ALL_PART_CATEGORIES.filter((category) => category !== 'other') },
  { name: 'repairs', categories: ALL_REPAIR_TYPES },
] as const;

interface CategorySheetProps {
  selectedCategory: WorkCategory | undefined;
  onSelect: (category: WorkCategory) => void;
  /** Adds a Clear action while a category is selected. */
  onClear?: () => void;
  onClose: () => void;
}

export function CategorySheet({
  selectedCategory,
  onSelect,
  onClear,
  onClose,
}: CategorySheetProps): ReactNode {
  const { t } = useLocale();

  function selectCategory(category: WorkCategory): void {
    onClose();
    onSelect(category);
  }

  function clearCategory(): void {
    onClose();
    onClear?.();
  }

  return (
    <Sheet
      title={t('workRecords.chooseCategory')}
      headerAction={
        onClear && selectedCategory && { label: t('common.clear'), onPress: clearCategory }
      }
      onClose={onClose}
    >
      {CATEGORY_GROUPS.map(({ name, categories }) => (
        <Field key={name} label={t(`workRecords.categoryGroups.${name}`)}>
          <ChipGroup>
            {categories.map((category) => (
              <Chip
                key={category}
                label={t(`workTypes.categories.${category}`)}
                isSelected={category === selectedCategory}
                onPress={() => selectCategory(category)}
              />
            ))}
          </ChipGroup>
        </Field>
      ))}
    </Sheet>
  );
}
