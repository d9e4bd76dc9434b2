import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fitContainer } from 'react-native-zoom-toolkit';

import { Icon } from '@presentation/components/art/icon';
import { Column } from '@presentation/components/layout/stacks';
import { usePhotoUri } from '@presentation/components/photos/use-photo-uri';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';

/** Sized to the photo and not to the screen, so that a zoomed photo pans only to its edges. */
export function FittedPhoto({ photoId, label }: { photoId: string; label: string }): ReactElement {
  const frame = useSafeAreaFrame();
  const uri = usePhotoUri(photoId, 'full');
  const [aspectRatio, setAspectRatio] = useState(frame.width / frame.height);

  if (uri === null) {
    return (
      <Column style={{ alignItems: 'center' }}>
        <Icon name="image-outline" size={48} color="onMedia" />
        <Text color="onMedia" align="center">
          {texts.photos.missing}
        </Text>
      </Column>
    );
  }

  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={uri === undefined ? null : { uri }}
      contentFit="contain"
      cachePolicy="memory"
      // Zooming needs the pixels that downscaling to the view would drop.
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, frame)}
    />
  );
}
