import { z } from 'zod';

import type { PickedPhoto } from '../adapters/types';
import { i18n } from '../i18n';
import { UserFacingError } from '../services/apiError';
import type { PhotoUrl } from '../services/generated';

/** The `maxItems` of `photoUrls`, for a shop and for a work record. */
export const MAX_PHOTO_COUNT = 8;

/** A photo in an editor. Only a photo that was picked in this editor has a `source`. */
export type PhotoDraft =
  | { id: string; status: 'uploading'; source: PickedPhoto }
  | { id: string; status: 'failed'; source: PickedPhoto; refusalMessage?: string }
  | { id: string; status: 'uploaded'; source?: PickedPhoto; url: PhotoUrl };

export type FailedPhotoDraft = Extract<PhotoDraft, { status: 'failed' }>;

export const photoDraftsSchema = z.custom<PhotoDraft[]>();

export function toPhotoDrafts(photoUrls: PhotoUrl[]): PhotoDraft[] {
  return photoUrls.map((url) => ({ id: url, status: 'uploaded', url }));
}

export function findFailedPhoto(photos: PhotoDraft[]): FailedPhotoDraft | undefined {
  return photos.find((photo) => photo.status === 'failed');
}

/** Throws unless every photo is uploaded, so that a save never omits one. */
export function toPhotoUrls(photos: PhotoDraft[]): PhotoUrl[] {
  return photos.map((photo) => {
    if (photo.status === 'uploaded') return photo.url;
    throw new UserFacingError(i18n.t('console.photos.uploadFailed'));
  });
}
