import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useSearchArea } from '../../hooks/useSearchArea';
import { MIN_TOUCH_SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layout } from '../Layout';
import { Touchable } from '../Touchable';

/** Shows the search area at the end of a search bar, and opens the area picker. */
export function AreaButton(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { shortName } = useSearchArea();

  return (
    <Touchable
      aria-label={t('area.changeLabel', { area: shortName })}
      onPress={() => navigation.navigate('AreaPicker')}
      style={[layout.row, styles.button]}
    >
      <Icon name="location" size={14} color="primary" />
      <AppText
        variant="caption"
        weight={600}
        color="primary"
        numberOfLines={1}
        style={layout.shrink}
      >
        {shortName}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { gap: 2, maxWidth: '36%', minHeight: MIN_TOUCH_SIZE },
});
