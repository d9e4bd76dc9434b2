import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { PhotoVariant } from '@domain/photos/photo-store';
import type { FoodArt } from '@presentation/components/art/food-art';
import { GradientFill } from '@presentation/components/art/gradient-fill';
import { GrateLines } from '@presentation/components/art/grate-lines';
import { Icon } from '@presentation/components/art/icon';

import { PhotoImage } from './photo-image';

interface CoverProps {
  photoId: string | undefined;
  variant: PhotoVariant;
  art: FoodArt;
  iconSize: number;
  style?: StyleProp<ViewStyle>;
}

/** The first photo of a cook or recipe, or its drawn cover when it has none. */
export function Cover({ photoId, variant, art, iconSize, style }: CoverProps): ReactElement {
  if (photoId !== undefined)
    return <PhotoImage photoId={photoId} variant={variant} style={style} />;
  return (
    <View style={[styles.cover, style]}>
      <GradientFill gradient={art.gradient} />
      <GrateLines />
      <Icon name={art.icon} size={iconSize} color="onMedia" />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
