import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { WorkRecord } from '../../services/generated';
import { AppText } from '../AppText';
import { IconDisc } from '../IconDisc';
import { Column, Row } from '../Layout';
import { Tag } from '../Tag';
import { getCategoryAppearance } from './getCategoryAppearance';

export function WorkRecordHeading({ record }: { record: WorkRecord }): ReactNode {
  const { t, formatCarName, formatDate } = useLocale();

  return (
    <Row gap="md">
      <Column fill gap="xs">
        <Row>
          <Tag label={t(`workTypes.categories.${record.category}`)} />
        </Row>
        <AppText role="heading" variant="pageTitle" style={styles.title}>
          {record.title}
        </AppText>
        <AppText color="textMuted">
          {formatCarName(record)} · {formatDate(record.performedOn, 'fullDate')}
        </AppText>
      </Column>
      {record.layout === 'simple' && (
        <IconDisc {...getCategoryAppearance(record.category)} size={56} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 22, lineHeight: 28 },
});
