import { sampleBooking } from '../dev/stub/samples';

const PAST_SLOTS = ['2027-01-05T01:00:00Z', '2027-01-07T01:00:00Z', '2027-01-08T01:00:00Z'];

export const expiredBooking = { ...sampleBooking, preferredSlots: PAST_SLOTS, isPast: true };

export const confirmedBooking = {
  ...sampleBooking,
  status: 'confirmed',
  confirmedSlot: sampleBooking.preferredSlots[1],
  confirmedAt: '2027-01-09T00:05:00Z',
  cancelDeadline: '2027-01-16T05:00:00Z',
};

export const completedBooking = {
  ...expiredBooking,
  status: 'completed',
  confirmedSlot: PAST_SLOTS[0],
};
