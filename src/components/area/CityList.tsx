import { type ReactNode, useState } from 'react';

import { usePrefectureAreas } from '../../hooks/useAreas';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLocale } from '../../hooks/useLocale';
import type { Area, Prefecture } from '../../services/generated';
import { foldForSearch } from '../../utils/text';
import { AppText } from '../AppText';
import { SearchField } from '../form/SearchField';
import { Column, layout, Row } from '../Layout';
import { Notice } from '../Notice';
import { QueryContent } from '../QueryContent';
import { SkeletonRows } from '../Skeleton';
import { TextButton } from '../TextButton';
import { AreaRows } from './AreaRows';

interface CityListProps {
  prefecture: Prefecture;
  onSelect: (area: Area) => void;
  onBack: () => void;
}

export function CityList({ prefecture, onSelect, onBack }: CityListProps): ReactNode {
  const { t, language } = useLocale();
  const areasQuery = usePrefectureAreas(prefecture.code);
  const [filterText, setFilterText] = useState('');
  useHardwareBack(onBack);

  function renderMatches(areas: Area[]): ReactNode {
    const matches = areas.filter((area) =>
      [area.city, area.cityEn, area.cityKana].some((name) =>
        foldForSearch(name).includes(foldForSearch(filterText)),
      ),
    );
    return matches.length > 0 ? (
      <AreaRows areas={matches} onSelect={onSelect} />
    ) : (
      <Notice message={t('area.noCities')} />
    );
  }

  return (
    <Column gap="sm">
      <Row gap="md">
        <AppText role="heading" variant="section" style={layout.fill}>
          {language === 'ja' ? prefecture.name : prefecture.nameEn}
        </AppText>
        <TextButton icon="chevron-back" label={t('area.allPrefectures')} onPress={onBack} />
      </Row>
      <SearchField
        value={filterText}
        placeholder={t('area.filterCities')}
        onChangeText={setFilterText}
      />
      <QueryContent isInline query={areasQuery} skeleton={<SkeletonRows />}>
        {renderMatches}
      </QueryContent>
    </Column>
  );
}
