import type { ReactNode } from 'react';

import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './Layout';
import type { Action } from './Notice';
import { Touchable } from './Touchable';

export function FloatingButton({ icon, label, onPress }: Action & { icon: IconName }): ReactNode {
  const styles = useStyles();

  return (
    <Touchable hasHaptics onPress={onPress} style={[layout.row, styles.button]}>
      <Icon name={icon} size={16} color="inverseText" />
      <AppText variant="label" color="inverseText">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
}));
