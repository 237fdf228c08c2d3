import type { Booking } from '../services/generated';
import { type BookingStage, getBookingStage } from './bookingRules';

export type BookingStepKind = BookingStage | 'awaitingAnswer' | 'awaitingVisit';

export interface BookingStep {
  kind: BookingStepKind;
  /** Absent for a step that no party has taken. */
  occurredAt?: string;
}

/** Returns what has happened to `booking`, followed by the steps that are still to come. */
export function listBookingSteps(booking: Booking, now: Date): BookingStep[] {
  const steps: BookingStep[] = [{ kind: 'requested', occurredAt: booking.createdAt }];
  if (booking.confirmedSlot) steps.push({ kind: 'confirmed', occurredAt: booking.confirmedAt });

  const stage = getBookingStage(booking, now);
  if (stage === 'requested')
    return [...steps, { kind: 'awaitingAnswer' }, { kind: 'awaitingVisit' }];
  if (stage === 'confirmed') return [...steps, { kind: 'awaitingVisit' }];
  if (stage === 'expired') return [...steps, { kind: stage }];
  return [...steps, { kind: stage, occurredAt: booking.updatedAt }];
}
