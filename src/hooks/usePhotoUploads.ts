import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';

import type { PickedPhoto } from '../adapters/types';
import { useAdapters } from '../contexts/AdaptersContext';
import { RefusalError } from '../services/apiError';
import { type PhotoUrl, uploadPhoto } from '../services/generated';
import {
  type FailedPhotoDraft,
  MAX_PHOTO_COUNT,
  type PhotoDraft,
  toPhotoUrls,
} from '../utils/photoDrafts';
import { showErrorToast } from '../utils/toast';
import { useLocale } from './useLocale';

export interface PhotoUploads {
  addPhotos(): Promise<void>;
  retryUpload(photo: FailedPhotoDraft): void;
  removePhoto(photo: PhotoDraft): void;
  moveToFront(photo: PhotoDraft): void;
  /**
   * Retries the failed uploads that the server did not refuse, and resolves once every photo is
   * uploaded. Rejects if one fails or the editor was closed.
   */
  waitForUrls(): Promise<PhotoUrl[]>;
}

/** Picks and uploads the photos of a form value, which `getPhotos` reads and `setPhotos` writes. */
export function usePhotoUploads(
  getPhotos: () => PhotoDraft[],
  setPhotos: (photos: PhotoDraft[]) => void,
): PhotoUploads {
  const { photoPicker } = useAdapters();
  const { t } = useLocale();
  // Uploads run in sequence: parallel ones multiply peak memory and time out on a slow connection.
  const queue = useRef(Promise.resolve());
  const unmountSignal = useRef<AbortSignal>(undefined);

  useEffect(() => {
    const controller = new AbortController();
    unmountSignal.current = controller.signal;
    return () => controller.abort();
  }, []);

  function getOtherPhotos({ id }: PhotoDraft): PhotoDraft[] {
    return getPhotos().filter((photo) => photo.id !== id);
  }

  function replacePhoto(replacement: PhotoDraft): void {
    setPhotos(getPhotos().map((photo) => (photo.id === replacement.id ? replacement : photo)));
  }

  async function runUpload(id: string, source: PickedPhoto): Promise<void> {
    const wasRemoved = !getPhotos().some((photo) => photo.id === id);
    if (wasRemoved || unmountSignal.current?.aborted) return;
    try {
      const body = await photoPicker.prepareUpload(source);
      const { url } = await uploadPhoto({ body, signal: unmountSignal.current });
      replacePhoto({ id, source, status: 'uploaded', url });
    } catch (error) {
      const refusalMessage = error instanceof RefusalError ? error.message : undefined;
      replacePhoto({ id, source, status: 'failed', refusalMessage });
    }
  }

  function enqueueUpload(id: string, source: PickedPhoto): void {
    queue.current = queue.current.then(() => runUpload(id, source));
  }

  function retryUpload({ id, source }: FailedPhotoDraft): void {
    replacePhoto({ id, source, status: 'uploading' });
    enqueueUpload(id, source);
  }

  return {
    async addPhotos() {
      try {
        for (const source of await photoPicker.pickPhotos(MAX_PHOTO_COUNT - getPhotos().length)) {
          const id = randomUUID();
          setPhotos([...getPhotos(), { id, source, status: 'uploading' }]);
          enqueueUpload(id, source);
        }
      } catch {
        showErrorToast(t('console.photos.pickFailed'));
      }
    },
    retryUpload,
    removePhoto: (photo) => setPhotos(getOtherPhotos(photo)),
    moveToFront: (photo) => setPhotos([photo, ...getOtherPhotos(photo)]),
    async waitForUrls() {
      for (const photo of getPhotos()) {
        if (photo.status === 'failed' && !photo.refusalMessage) retryUpload(photo);
      }
      await queue.current;
      return toPhotoUrls(getPhotos());
    },
  };
}
