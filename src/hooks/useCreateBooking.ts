import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { invalidateBookings } from '../services/bookingCache';
import { type Booking, type BookingInput, createBooking } from '../services/generated';
import { ACCOUNT_SCOPE, queryClient } from '../services/queryClient';

/** Every request of one mounted form has the same Idempotency-Key, so a resubmit cannot book twice. */
export function useCreateBooking(): UseMutationResult<Booking, Error, BookingInput> {
  const [idempotencyKey] = useState(() => randomUUID());

  return useMutation({
    mutationFn: (body) => createBooking({ body, headers: { 'Idempotency-Key': idempotencyKey } }),
    // The server saves contactName and contactPhone to the account.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: [ACCOUNT_SCOPE, 'user'] }),
    // A request that timed out may still have been applied.
    onSettled: invalidateBookings,
  });
}
