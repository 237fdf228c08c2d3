import type { ReactNode } from 'react';

import { usePrefectures } from '../../hooks/useAreas';
import { useLocale } from '../../hooks/useLocale';
import type { Prefecture } from '../../services/generated';
import { isInRegion, type Region, REGIONS } from '../../utils/regions';
import { AppText } from '../AppText';
import { Chip, ChipRail } from '../Chip';
import { Column } from '../Layout';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { QueryContent } from '../QueryContent';
import { SkeletonRows } from '../Skeleton';

interface PrefectureListProps {
  region: Region;
  onChangeRegion: (region: Region) => void;
  onSelect: (prefecture: Prefecture) => void;
}

export function PrefectureList({
  region,
  onChangeRegion,
  onSelect,
}: PrefectureListProps): ReactNode {
  const { t, language } = useLocale();
  const prefecturesQuery = usePrefectures();

  function listPrefectures(listedRegion: Region): Prefecture[] {
    return prefecturesQuery.data?.filter(({ code }) => isInRegion(code, listedRegion)) ?? [];
  }

  function selectRegion(nextRegion: Region): void {
    const [prefecture, ...otherPrefectures] = listPrefectures(nextRegion);
    onChangeRegion(nextRegion);
    if (prefecture && otherPrefectures.length === 0) onSelect(prefecture);
  }

  function renderPrefectures(prefectures: Prefecture[]): ReactNode {
    if (prefectures.length === 0) return <Notice message={t('area.noPrefectures')} />;
    return (
      <ListGroup>
        {prefectures.map((prefecture) => (
          <ListRow
            key={prefecture.code}
            title={language === 'ja' ? prefecture.name : prefecture.nameEn}
            value={language === 'ja' ? undefined : prefecture.name}
            onPress={() => onSelect(prefecture)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <Column gap="sm">
      <AppText role="heading" variant="label">
        {t('area.choosePrefecture')}
      </AppText>
      <ChipRail>
        {REGIONS.map((option) => (
          <Chip
            key={option}
            label={t(`area.regions.${option}`)}
            isSelected={option === region}
            onPress={() => selectRegion(option)}
          />
        ))}
      </ChipRail>
      <QueryContent isInline query={prefecturesQuery} skeleton={<SkeletonRows />}>
        {() => renderPrefectures(listPrefectures(region))}
      </QueryContent>
    </Column>
  );
}
