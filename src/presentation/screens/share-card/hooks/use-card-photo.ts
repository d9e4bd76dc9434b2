import { useState } from 'react';

import { usePhotoUri } from '@presentation/components/photos/use-photo-uri';

export interface CardPhoto {
  /** `undefined` until it is known, and `null` when there is no readable file. */
  uri: string | null | undefined;
  /** While it is true, a capture would have an empty frame. */
  isLoading: boolean;
  onLoad: () => void;
  onError: () => void;
}

export function useCardPhoto(photoId: string | undefined): CardPhoto {
  const fileUri = usePhotoUri(photoId, 'full');
  const [loadedUri, setLoadedUri] = useState<string | null>();
  const [failedUri, setFailedUri] = useState<string | null>();
  const uri = fileUri !== undefined && fileUri === failedUri ? null : fileUri;

  return {
    uri,
    isLoading: uri === undefined || (uri !== null && uri !== loadedUri),
    onLoad: () => setLoadedUri(fileUri),
    onError: () => setFailedUri(fileUri),
  };
}
