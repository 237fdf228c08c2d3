import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '../../utils/searchRadius';
import { AppText } from '../AppText';
import { Column, layout, Row } from '../Layout';

interface RadiusSliderProps {
  radiusKm: number;
  /** Called when the thumb is released. */
  onChange: (radiusKm: number) => void;
}

export function RadiusSlider({ radiusKm, onChange }: RadiusSliderProps): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const [draggedRadiusKm, setDraggedRadiusKm] = useState<number>();

  function finishDrag(newRadiusKm: number): void {
    setDraggedRadiusKm(undefined);
    onChange(newRadiusKm);
  }

  return (
    <Column>
      <Row style={layout.spaceBetween}>
        <AppText variant="label">{t('shops.radius')}</AppText>
        <AppText variant="label" color="primary">
          {t('shops.radiusValue', { radiusKm: draggedRadiusKm ?? radiusKm })}
        </AppText>
      </Row>
      <Slider
        accessibilityLabel={t('shops.radius')}
        aria-valuenow={radiusKm}
        value={radiusKm}
        minimumValue={MIN_RADIUS_KM}
        maximumValue={MAX_RADIUS_KM}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        onSlidingStart={setDraggedRadiusKm}
        // A screen reader changes the value without starting or completing a slide.
        onValueChange={draggedRadiusKm === undefined ? onChange : setDraggedRadiusKm}
        onSlidingComplete={finishDrag}
        style={styles.slider}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
