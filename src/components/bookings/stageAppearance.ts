import type { StatusTone } from '../../theme/stripeColors';
import type { BookingStage } from '../../utils/bookingRules';
import type { IconName } from '../Icon';

export const STAGE_APPEARANCE: Record<BookingStage, { icon: IconName; tone: StatusTone }> = {
  requested: { icon: 'hourglass-outline', tone: 'warning' },
  expired: { icon: 'time-outline', tone: 'neutral' },
  confirmed: { icon: 'checkmark', tone: 'success' },
  declined: { icon: 'close', tone: 'danger' },
  cancelled: { icon: 'ban-outline', tone: 'neutral' },
  completed: { icon: 'checkmark-done', tone: 'info' },
};
