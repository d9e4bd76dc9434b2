import { type RouteProp, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { addPhotoFiles } from '@application/photos/photo-files';
import { MAX_PHOTO_COUNT, type NewPhoto } from '@domain/photos/photo';
import type { PhotoSource } from '@domain/photos/photo-picker';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import type { StackParams } from '@presentation/navigation/routes';

type ScreenRoute = { [Name in keyof StackParams]: RouteProp<StackParams, Name> }[keyof StackParams];

interface PhotoPickerFlow {
  isAdding: boolean;
  /**
   * Asks for the source, stores the picked files and explains every refusal. The caller must list
   * the returned photos in their owner, or delete their files.
   */
  pickNewPhotos: (photoCount: number) => Promise<NewPhoto[]>;
}

export function usePhotoPicker(): PhotoPickerFlow {
  const { services, drafts } = useApplication();
  const route = useRoute<ScreenRoute>();
  const { chooseOption, confirmAction, showToast } = useOverlays();
  const [isAdding, setIsAdding] = useState(false);

  async function explainDenial(source: PhotoSource): Promise<void> {
    const confirmLabel = texts.common.openSettings;
    if (await confirmAction({ ...texts.photos.denied[source], confirmLabel })) {
      services.appShell.openSystemSettings();
    }
  }

  async function pickUris(source: PhotoSource, maxCount: number): Promise<string[]> {
    const cookId = route.name === 'CookDetail' ? route.params.cookId : null;
    await drafts.savePhotoRequest({ routeKey: route.key, cookId, maxCount });
    const result = await services.photoPicker.pickPhotos(source, maxCount);
    if (result.ok) return result.value;
    if (result.error === 'permission_denied') void explainDenial(source);
    else showToast({ message: texts.photos.unavailable[source], tone: 'error' });
    return [];
  }

  async function pickNewPhotos(photoCount: number): Promise<NewPhoto[]> {
    if (photoCount >= MAX_PHOTO_COUNT) {
      showToast({ message: texts.photos.limit, tone: 'info' });
      return [];
    }
    const source = await chooseOption<PhotoSource>({
      title: texts.photos.add,
      options: [
        { value: 'camera', label: texts.photos.camera, icon: 'camera-outline' },
        { value: 'library', label: texts.photos.library, icon: 'images-outline' },
      ],
    });
    if (source === undefined) return [];

    // iOS closes its picker before the images are exported, which takes seconds from iCloud.
    setIsAdding(true);
    const uris = await pickUris(source, MAX_PHOTO_COUNT - photoCount);
    const newPhotos = await addPhotoFiles(services, uris);
    setIsAdding(false);
    if (newPhotos.length < uris.length) {
      showToast({ message: texts.photos.addFailed, tone: 'error' });
    }
    return newPhotos;
  }

  return { isAdding, pickNewPhotos };
}
