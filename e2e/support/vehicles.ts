import { randomUUID } from 'node:crypto';

import { addCalendarDays, toJapanDate } from '../../src/utils/japanTime';

export function createVehicle(
  owner,
  { model = 'Aqua', inspectionDue = addCalendarDays(toJapanDate(new Date()), 200) },
) {
  return owner.send('PUT', `/vehicles/${randomUUID()}`, {
    make: 'Toyota',
    model,
    year: 2020,
    inspectionDue,
  });
}
