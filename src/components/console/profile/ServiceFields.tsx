import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import { toggleItem } from '../../../utils/arrays';
import type { ShopProfileFormControl } from '../../../utils/shopProfileForm';
import { ALL_PART_CATEGORIES, ALL_PURPOSES, ALL_REPAIR_TYPES } from '../../../utils/workTypes';
import { Chip, ChipGroup } from '../../Chip';
import { Field } from '../../form/Field';
import { PURPOSE_APPEARANCE } from '../../purposeAppearance';

const CATEGORIES_BY_FIELD = { partCategories: ALL_PART_CATEGORIES, repairTypes: ALL_REPAIR_TYPES };

export function ServiceFields({ control }: { control: ShopProfileFormControl }): ReactNode {
  const { t } = useLocale();
  const {
    field: { value: purposes, onChange },
    fieldState,
  } = useController({ control, name: 'purposes' });

  return (
    <>
      <Field label={t('console.profile.purposes')} error={fieldState.error?.message}>
        <ChipGroup>
          {ALL_PURPOSES.map((purpose) => (
            <Chip
              key={purpose}
              kind="checkbox"
              icon={PURPOSE_APPEARANCE[purpose].icon}
              label={t(`workTypes.purposes.${purpose}`)}
              isSelected={purposes.includes(purpose)}
              onPress={() => onChange(toggleItem(purposes, purpose))}
            />
          ))}
        </ChipGroup>
      </Field>
      {purposes.includes('parts_install') && (
        <CategoriesField
          control={control}
          name="partCategories"
          label={t('console.profile.parts')}
        />
      )}
      {purposes.includes('repair') && (
        <CategoriesField
          control={control}
          name="repairTypes"
          label={t('console.profile.repairs')}
        />
      )}
    </>
  );
}

interface CategoriesFieldProps {
  control: ShopProfileFormControl;
  name: keyof typeof CATEGORIES_BY_FIELD;
  label: string;
}

function CategoriesField({ control, name, label }: CategoriesFieldProps): ReactNode {
  const { t } = useLocale();
  const { value, onChange } = useController({ control, name }).field;
  const selectedCategories: string[] = value;

  return (
    <Field label={label}>
      <ChipGroup>
        {CATEGORIES_BY_FIELD[name].map((category) => (
          <Chip
            key={category}
            kind="checkbox"
            label={t(`workTypes.categories.${category}`)}
            isSelected={selectedCategories.includes(category)}
            onPress={() => onChange(toggleItem(selectedCategories, category))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
