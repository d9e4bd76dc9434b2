import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentRef, ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_SIZES_PX, type CardDesign } from '@domain/share/card-design';
import { Cover } from '@presentation/components/photos/cover';

import { CardDetails } from './card-details';
import { CardFlames } from './card-flames';
import { convertToPoints, SIDE_PADDING_PX, VERTICAL_PADDING_PX } from '../card-layout';
import { CARD_PALETTES, TEXT_AREA_START } from '../card-palettes';
import type { CardContent } from '../hooks/use-card-content';
import type { CardPhoto } from '../hooks/use-card-photo';

interface CardImageProps {
  ref: Ref<ComponentRef<typeof View>>;
  content: CardContent;
  photo: CardPhoto;
  design: CardDesign;
}

/** The view that is captured. The photo takes the height that the text leaves. */
export function CardImage({ ref, content, photo, design }: CardImageProps): ReactElement {
  const palette = CARD_PALETTES[design.template];
  const { width, height } = CARD_SIZES_PX[design.format];
  const padding = VERTICAL_PADDING_PX[design.format];

  return (
    <View
      ref={ref}
      collapsable={false}
      style={{
        width: convertToPoints(width),
        height: convertToPoints(height),
        gap: convertToPoints(48),
        paddingTop: convertToPoints(padding.top),
        paddingBottom: convertToPoints(padding.bottom),
        paddingHorizontal: convertToPoints(SIDE_PADDING_PX),
      }}
    >
      <LinearGradient
        colors={palette.gradient}
        locations={[0, TEXT_AREA_START, 1]}
        style={styles.background}
      />
      {design.format === 'story' && <CardFlames color={palette.flames} />}
      <View style={[styles.frame, { borderRadius: convertToPoints(54) }]}>
        {photo.uri === null && (
          <Cover
            photoId={undefined}
            variant="full"
            art={content.art}
            iconSize={convertToPoints(360)}
            style={styles.fill}
          />
        )}
        {typeof photo.uri === 'string' && (
          <Image
            accessibilityLabel=""
            testID="card-photo"
            source={{ uri: photo.uri }}
            cachePolicy="memory"
            transition={0}
            onLoad={photo.onLoad}
            onError={photo.onError}
            style={styles.fill}
          />
        )}
      </View>
      <CardDetails content={content} palette={palette} />
    </View>
  );
}

const styles = StyleSheet.create({
  // It overhangs, since rounding at a fractional density can leave an edge pixel transparent.
  background: { position: 'absolute', inset: -1 },
  frame: { flex: 1, overflow: 'hidden', backgroundColor: 'rgba(0, 0, 0, 0.18)' },
  fill: { flex: 1 },
});
