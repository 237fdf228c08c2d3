import { addHours } from 'date-fns/addHours';

import { ApiClient } from './ApiClient';
import { createVehicle } from './vehicles';

export function getStaffShopId() {
  return ApiClient.forTestLogin('staff').session.user.shopId;
}

/** Returns the demo owner's newest booking with `status`. */
export async function findDemoBooking(status) {
  const { items } = await ApiClient.forTestLogin('owner').get('/bookings');
  return items.find((booking) => booking.status === status);
}

export async function createOwnerWithVehicle(model) {
  const owner = await ApiClient.signIn();
  return { owner, vehicle: await createVehicle(owner, { model }) };
}

/** Requests an inspection at the test staff's shop, as a new owner. */
export async function createRequestedBooking({ firstSlotHoursAhead = 72, model } = {}) {
  const { owner, vehicle } = await createOwnerWithVehicle(model);
  const booking = await owner.send('POST', '/bookings', {
    shopId: getStaffShopId(),
    vehicleId: vehicle.id,
    service: 'inspection',
    preferredSlots: [0, 25, 50].map((hours) => addHours(new Date(), firstSlotHoursAhead + hours)),
  });
  return { owner, booking };
}

export async function createConfirmedBooking(hoursAhead) {
  const { owner, booking } = await createRequestedBooking({ firstSlotHoursAhead: hoursAhead });
  await ApiClient.forTestLogin('staff').send('PATCH', `/bookings/${booking.id}`, {
    status: 'confirmed',
    confirmedSlot: booking.preferredSlots[0],
  });
  return { owner, booking };
}

/** In the open slot sheet, taps the time chips at `chipIndexes` on the selected day. */
export async function tapTimeChips(phone, chipIndexes) {
  for (const chipIndex of chipIndexes) {
    await phone
      .getByRole('button', /^\d+:\d\d$/)
      .nth(chipIndex)
      .click();
  }
}
