import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { Area } from '../../services/generated';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

interface AreaRowsProps {
  areas: Area[];
  showsPrefecture?: boolean;
  onSelect: (area: Area) => void;
}

export function AreaRows({ areas, showsPrefecture, onSelect }: AreaRowsProps): ReactNode {
  const isJapanese = useLocale().language === 'ja';

  return (
    <ListGroup>
      {areas.map((area) => {
        const prefecture = isJapanese ? area.prefecture : area.prefectureEn;
        return (
          <ListRow
            key={area.id}
            title={isJapanese ? area.city : area.cityEn}
            subtitle={showsPrefecture ? prefecture : undefined}
            value={isJapanese ? area.cityKana : area.city}
            onPress={() => onSelect(area)}
          />
        );
      })}
    </ListGroup>
  );
}
