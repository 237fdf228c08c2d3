import type { Purpose } from '../services/generated';
import type { Tone } from '../theme';
import type { IconName } from './Icon';

export const PURPOSE_APPEARANCE: Record<Purpose, { icon: IconName; tone: Tone }> = {
  parts_install: { icon: { material: 'tire' }, tone: 'info' },
  repair: { icon: { material: 'car-wrench' }, tone: 'primary' },
  oil_change: { icon: { material: 'oil' }, tone: 'accent' },
  inspection: { icon: 'shield-checkmark', tone: 'success' },
};
