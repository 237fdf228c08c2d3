import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import { Gradient } from '../Gradient';

const BAR_HEIGHT = 8;

/** Decorative: the text beside it gives the time left. `progress` runs from 0 to 1. */
export function InspectionProgressBar({ progress }: { progress: number }): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.track}>
      <Gradient name="progress" style={[styles.bar, { width: `${progress * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.round, backgroundColor: colors.border },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.round },
}));
