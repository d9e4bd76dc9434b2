import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { PhotoVariant } from '@domain/photos/photo-store';
import { Icon } from '@presentation/components/art/icon';
import { texts } from '@presentation/i18n';
import { DURATIONS_MS } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { usePhotoUri } from './use-photo-uri';

interface PhotoImageProps {
  photoId: string;
  variant: PhotoVariant;
  style?: StyleProp<ViewStyle>;
}

/** A photo cropped to its frame, or a placeholder while its file is missing. */
export function PhotoImage({ photoId, variant, style }: PhotoImageProps): ReactElement {
  const styles = useStyles();
  const uri = usePhotoUri(photoId, variant);
  const fadeDuration = useReducedMotion() ? 0 : DURATIONS_MS.imageFade;

  return (
    <View style={[styles.frame, style]}>
      {uri === null && (
        <View role="img" accessible aria-label={texts.photos.missing}>
          <Icon name="image-outline" size={28} color="textMuted" />
        </View>
      )}
      {typeof uri === 'string' && (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          recyclingKey={photoId}
          cachePolicy="memory"
          transition={fadeDuration}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
