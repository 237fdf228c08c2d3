import { sampleShop } from '../../dev/stub/samples';
import { toJapanInstant } from './japanTime';
import { getOpenState } from './openingHours';

const TUESDAY = '2027-01-12';
const THURSDAY = '2027-01-14';

test('a shop is open from its opening minute', () => {
  expect(getOpenState(sampleShop, toJapanInstant(TUESDAY, '09:00'))).toEqual({
    status: 'open',
    closes: '19:00',
  });
});

test('before opening, the next opening is the same day', () => {
  expect(getOpenState(sampleShop, toJapanInstant(TUESDAY, '08:59'))).toEqual({
    status: 'closed',
    opensAt: toJapanInstant(TUESDAY, '09:00'),
  });
});

test('at closing time, the next opening skips the closed weekday', () => {
  expect(getOpenState(sampleShop, toJapanInstant(TUESDAY, '19:00'))).toEqual({
    status: 'closed',
    opensAt: toJapanInstant(THURSDAY, '09:00'),
  });
});

test('a closed date overrides the weekly hours', () => {
  const schedule = { ...sampleShop, closedDates: [TUESDAY] };

  expect(getOpenState(schedule, toJapanInstant(TUESDAY, '12:00')).status).toBe('closed');
});

test('the state is unknown without weekly hours', () => {
  expect(getOpenState({ weeklyHours: [], closedDates: [] }, new Date()).status).toBe('unknown');
});
