import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import { spacing } from '../../theme';
import { ALL_PURPOSES } from '../../utils/workTypes';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { Row } from '../Layout';
import { PURPOSE_APPEARANCE } from '../purposeAppearance';

export function PurposeTiles(): ReactNode {
  const { t } = useLocale();
  const openSearch = useOpenSearch();

  return (
    <Row gap="sm" style={styles.tiles}>
      {ALL_PURPOSES.map((purpose) => (
        <Card
          key={purpose}
          onPress={() => openSearch({ segment: 'shops', shopJob: { purpose } })}
          style={styles.tile}
        >
          <IconDisc {...PURPOSE_APPEARANCE[purpose]} />
          <AppText variant="caption" weight={600} align="center" maxFontSizeMultiplier={1.3}>
            {t(`workTypes.purposes.${purpose}`)}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
});
