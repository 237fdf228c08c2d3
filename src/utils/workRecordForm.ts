import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { Booking, CalendarDate, WorkRecord } from '../services/generated';
import { zCarName, zWorkRecordInput, zYen } from '../services/generated/zod.gen';
import { yenTextSchema } from './amounts';
import { pickCarName } from './carCatalog';
import { toJapanDate } from './japanTime';
import { photoDraftsSchema, toPhotoDrafts } from './photoDrafts';
import { getPurposeCategory } from './workTypes';

const { shape } = zWorkRecordInput;

export const costSchema = yenTextSchema.pipe(zYen);

export const workRecordFormSchema = z.object({
  layout: shape.layout,
  title: z.string().trim().pipe(shape.title),
  car: zCarName,
  category: shape.category,
  performedOn: shape.performedOn,
  partsCost: costSchema,
  laborCost: costSchema,
  description: shape.description.unwrap(),
  photos: photoDraftsSchema,
});

export type WorkRecordFormValues = z.input<typeof workRecordFormSchema>;
export type WorkRecordFormOutput = z.output<typeof workRecordFormSchema>;
export type WorkRecordFormControl = Control<WorkRecordFormValues, unknown, WorkRecordFormOutput>;
export type WorkRecordDraft = Partial<WorkRecordFormValues>;

export function createWorkRecordDraft(performedOn: CalendarDate): WorkRecordDraft {
  return {
    layout: 'full',
    title: '',
    car: undefined,
    category: undefined,
    performedOn,
    partsCost: '',
    laborCost: '',
    description: '',
    photos: [],
  };
}

/** A record is public, so the customer's name, plate and note are not copied. */
export function createDraftFromBooking(booking: Booking, title: string): WorkRecordDraft {
  return {
    ...createWorkRecordDraft(toJapanDate(booking.confirmedSlot ?? booking.updatedAt)),
    title,
    car: pickCarName(booking.vehicle),
    category: booking.category ?? getPurposeCategory(booking.service),
  };
}

export function toWorkRecordFormValues(record: WorkRecord): WorkRecordFormValues {
  return {
    layout: record.layout,
    title: record.title,
    car: pickCarName(record),
    category: record.category,
    performedOn: record.performedOn,
    partsCost: String(record.partsCost),
    laborCost: String(record.laborCost),
    description: record.description ?? '',
    photos: toPhotoDrafts(record.photoUrls),
  };
}
