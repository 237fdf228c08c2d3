import { SAMPLE_TIME, sampleBooking } from '../../dev/stub/samples';
import { completedBooking, confirmedBooking, expiredBooking } from '../../test/bookingSamples';
import { listBookingSteps } from './bookingTimeline';

test.each([
  ['a request', sampleBooking, ['requested', 'awaitingAnswer', 'awaitingVisit']],
  ['an expired request', expiredBooking, ['requested', 'expired']],
  ['a declined request', { ...sampleBooking, status: 'declined' }, ['requested', 'declined']],
  ['a confirmed booking', confirmedBooking, ['requested', 'confirmed', 'awaitingVisit']],
  [
    'a cancelled booking',
    { ...confirmedBooking, status: 'cancelled' },
    ['requested', 'confirmed', 'cancelled'],
  ],
  ['a completed booking', completedBooking, ['requested', 'confirmed', 'completed']],
])('the timeline of %s lists its past and coming steps', (_, booking, expectedKinds) => {
  const steps = listBookingSteps(booking, new Date(SAMPLE_TIME));

  expect(steps.map(({ kind }) => kind)).toEqual(expectedKinds);
});
