import { useEffect, useState } from 'react';

import type { PhotoVariant } from '@domain/photos/photo-store';
import { useApplication } from '@presentation/hooks/use-application';

/** Returns `undefined` while loading and `null` without a file. Updates when the file arrives. */
export function usePhotoUri(
  photoId: string | undefined,
  variant: PhotoVariant,
): string | null | undefined {
  const { photoStore } = useApplication().services;
  const [loaded, setLoaded] = useState<{ photoId: string; uri: string | null }>();

  useEffect(() => {
    if (photoId === undefined) return undefined;
    let isCurrent = true;
    const loadUri = async (): Promise<void> => {
      const uri = await photoStore.getPhotoUri(photoId, variant).catch(() => null);
      if (isCurrent) setLoaded({ photoId, uri });
    };
    void loadUri();
    const unsubscribe = photoStore.subscribeToWrites((writtenId) => {
      if (writtenId === photoId) void loadUri();
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [photoId, photoStore, variant]);

  if (photoId === undefined) return null;
  // A recycled list row still holds the URI of its previous photo.
  return loaded?.photoId === photoId ? loaded.uri : undefined;
}
