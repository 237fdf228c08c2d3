import type { PhotoUrl } from '../services/generated';

export function toThumbnailUrl(photoUrl: PhotoUrl): string {
  return `${photoUrl}/thumbnail`;
}
