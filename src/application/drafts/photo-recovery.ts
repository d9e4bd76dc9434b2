import * as z from 'zod';

import type { ApplicationCore } from '@application/application-core';
import { addCookPhotos } from '@application/cooks/add-cook-photos';
import { addPhotoFiles } from '@application/photos/photo-files';
import { createStoredValue } from '@application/storage/stored-value';
import type { NewPhoto } from '@domain/photos/photo';

const photoRequestSchema = z.object({
  routeKey: z.string(),
  /** The cook that receives the photos when the screen of `routeKey` is not a form. */
  cookId: z.string().nullable(),
  maxCount: z.int(),
});

type PhotoRequest = z.infer<typeof photoRequestSchema>;

/** Android may kill the app behind the camera, and delivers the photo at the next launch. */
export interface PhotoRecovery {
  /** Records which screen is about to open the picker. Never rejects. */
  savePhotoRequest: (request: PhotoRequest) => Promise<void>;
  /**
   * Stores the pending photos. Returns them by route key when one of `formRouteKeys` requested
   * them, and otherwise appends them to the cook of the request.
   */
  recoverPhotos: (formRouteKeys: readonly string[]) => Promise<Map<string, NewPhoto[]>>;
}

export function createPhotoRecovery(core: ApplicationCore): PhotoRecovery {
  const { services } = core;
  const storedRequest = createStoredValue(
    services.keyValueStore,
    'photoRequest',
    photoRequestSchema,
  );

  return {
    savePhotoRequest: (request) => storedRequest.writeValue(request).catch(() => undefined),

    async recoverPhotos(formRouteKeys) {
      const photosByRouteKey = new Map<string, NewPhoto[]>();
      const pendingUris = await services.photoPicker.takePendingUris().catch(() => []);
      if (pendingUris.length === 0) return photosByRouteKey;
      const request = await storedRequest.readValue().catch(() => null);
      if (request === null) return photosByRouteKey;

      const { routeKey, cookId, maxCount } = request;
      const uris = pendingUris.slice(0, maxCount);
      if (formRouteKeys.includes(routeKey)) {
        photosByRouteKey.set(routeKey, await addPhotoFiles(services, uris));
      } else if (cookId !== null) {
        await addCookPhotos(core, cookId, await addPhotoFiles(services, uris));
      }
      return photosByRouteKey;
    },
  };
}
