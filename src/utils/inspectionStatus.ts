import { daysInYear, monthsInYear } from 'date-fns/constants';

import type { CalendarDate, Vehicle } from '../services/generated';
import { getCalendarYear } from './calendarMonth';
import { countDaysBetween } from './japanTime';

export const INSPECTION_VALIDITY_YEARS = 2;
const NEW_CAR_VALIDITY_YEARS = 3;
const MAX_COUNTDOWN_DAYS = 99;

interface Countdown {
  kind: 'overdue' | 'today' | 'days' | 'months';
  count: number;
}

export interface InspectionStatus {
  /** Inside the window, an inspection loses none of the certificate's validity. */
  phase: 'beforeWindow' | 'inWindow' | 'overdue';
  countdown: Countdown;
  /** The elapsed share of the certificate's validity, from 0 to 1. */
  progress: number;
}

function getCountdown(daysLeft: number): Countdown {
  if (daysLeft < 0) return { kind: 'overdue', count: -daysLeft };
  if (daysLeft === 0) return { kind: 'today', count: 0 };
  if (daysLeft <= MAX_COUNTDOWN_DAYS) return { kind: 'days', count: daysLeft };
  return { kind: 'months', count: Math.round((daysLeft / daysInYear) * monthsInYear) };
}

function getPhase(vehicle: Vehicle, today: CalendarDate): InspectionStatus['phase'] {
  if (today > vehicle.inspectionDue) return 'overdue';
  return today < vehicle.inspectionWindowStart ? 'beforeWindow' : 'inWindow';
}

export function getInspectionStatus(vehicle: Vehicle, today: CalendarDate): InspectionStatus {
  const daysLeft = countDaysBetween(today, vehicle.inspectionDue);
  const isNewCar = getCalendarYear(vehicle.inspectionDue) - vehicle.year === NEW_CAR_VALIDITY_YEARS;
  const validityDays = (isNewCar ? NEW_CAR_VALIDITY_YEARS : INSPECTION_VALIDITY_YEARS) * daysInYear;
  return {
    phase: getPhase(vehicle, today),
    countdown: getCountdown(daysLeft),
    progress: Math.min(1, Math.max(0, 1 - daysLeft / validityDays)),
  };
}
