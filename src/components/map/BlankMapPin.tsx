import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import type { ScreenPoint } from './MapGrid';

/** No wider than the drawing, or a pin would take the taps aimed at its neighbour. */
const PIN_WIDTH = 28;
const PIN_OUTLINE = 'M14 43C9 35 1 29 1 20a13 13 0 0 1 26 0c0 9-8 15-13 23z';

interface BlankMapPinProps {
  name: string;
  /** Where the tip of the pin is. */
  point: ScreenPoint;
  isSelected: boolean;
  onPress?: () => void;
}

export function BlankMapPin({ name, point, isSelected, onPress }: BlankMapPinProps): ReactNode {
  const { colors } = useTheme();
  const style = [
    styles.pin,
    { left: point.x - PIN_WIDTH / 2, top: point.y - MIN_TOUCH_SIZE },
    isSelected && styles.selected,
  ];
  const artwork = (
    <>
      <Svg width={PIN_WIDTH} height={MIN_TOUCH_SIZE} style={StyleSheet.absoluteFill}>
        <Path
          d={PIN_OUTLINE}
          fill={isSelected ? colors.goldBright : colors.brand}
          stroke={colors.onBrand}
          strokeWidth={1.5}
        />
      </Svg>
      <Icon name="build" size={13} color={isSelected ? 'onGold' : 'goldBright'} />
    </>
  );

  return onPress ? (
    <Touchable hasHaptics aria-label={name} onPress={onPress} style={style}>
      {artwork}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={name} style={[style, styles.passive]}>
      {artwork}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: PIN_WIDTH,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingTop: 13,
  },
  selected: { zIndex: 1, transform: [{ scale: 1.3 }], transformOrigin: 'bottom' },
  passive: { pointerEvents: 'none' },
});
