import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const PAINT_COLORS = ['#CE3B45', '#2A9A9F', '#E2B53E', '#3E7BC4', '#E57B35', '#5F9468'];
const SPOKE_ANGLES = [0, 72, 144, 216, 288];

/** Derived from the name, so that a car keeps its colour when the list is reordered. */
function getPaintColor(model: string): string | undefined {
  const checksum = [...model].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return PAINT_COLORS[checksum % PAINT_COLORS.length];
}

/** A decorative side view that fills its parent's width. */
export function CarIllustration({ model = '' }: { model?: string }): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 202 86">
        <Ellipse cx={100} cy={80} rx={98} ry={4} opacity={0.18} />
        <Path
          d="M4 58q-2-16 6-24L26 9q4-6 14-7q42-4 72 1q10 2 18 9l22 18q32 4 42 14q5 6 4 18q0 6-8 6H12q-8 0-8-10z"
          fill={getPaintColor(model)}
        />
        <Path d="M4 56h194v6q0 6-8 6H12q-8 0-8-10z" opacity={0.16} />
        <Path d="M26 30L36 12q2-3 8-4l28-1v23zM77 7q20 0 33 2q8 1 14 7l16 14H77z" fill="#22303F" />
        <Path d="M88 8h10L84 30h-7v-5z" fill="#FFFFFF" opacity={0.14} />
        <Path d="M74 32v30M136 33q3 14-2 29" stroke="#000000" fill="none" opacity={0.18} />
        <Path d="M12 37H160" stroke="#FFFFFF" opacity={0.3} />
        <Rect x={82} y={40} width={11} height={2.6} rx={1.3} opacity={0.3} />
        <Path d="M174 38q14 3 19 9l-17-1z" fill="#FFF6D6" />
        <Path d="M6 40l4-6h8l-3 8z" fill="#A51F2B" />
        <Path d="M22 68a20 22 0 0 1 40 0zM138 68a20 22 0 0 1 40 0z" fill="#14161A" />
        <Wheel centerX={42} />
        <Wheel centerX={158} />
      </Svg>
    </View>
  );
}

function Wheel({ centerX }: { centerX: number }): ReactNode {
  return (
    <G transform={`translate(${centerX} 64) scale(0.8)`}>
      <Circle r={20} fill="#2A2E36" />
      <Circle r={12.75} fill="#3A404A" stroke="#D5DAE1" strokeWidth={1.5} />
      {SPOKE_ANGLES.map((angle) => (
        <Path
          key={angle}
          d="M-1.6 0L-3.2-12.4h2L0-5l1.2-7.4h2L1.6 0z"
          fill="#E4E8EE"
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle r={2.25} fill="#8B94A1" stroke="#EEF1F5" strokeWidth={1.9} />
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 202 / 86 },
});
