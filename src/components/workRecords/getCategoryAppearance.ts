import type { WorkCategory } from '../../services/generated';
import type { Tone } from '../../theme';
import { getCategoryPurpose } from '../../utils/workTypes';
import type { IconName } from '../Icon';
import { PURPOSE_APPEARANCE } from '../purposeAppearance';

export function getCategoryAppearance(category: WorkCategory): { icon: IconName; tone: Tone } {
  return PURPOSE_APPEARANCE[getCategoryPurpose(category)];
}
