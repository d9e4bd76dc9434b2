import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '@presentation/components/controls/pressable';
import { Row } from '@presentation/components/layout/stacks';
import { SectionHeader } from '@presentation/components/text/section-header';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';
import { RADII } from '@presentation/theme/metrics';

import { PhotoImage } from './photo-image';

export const PHOTO_TILE_STYLE = {
  width: '100%',
  aspectRatio: 1.2,
  borderRadius: RADII.field,
} as const;

interface PhotoTilesProps {
  photoIds: string[];
  onPressPhoto: (index: number) => unknown;
  /** Fills the tile after the last photo, when there is one left. */
  trailingTile?: ReactNode;
}

/** Three tiles of equal width. */
export function PhotoTiles({
  photoIds,
  onPressPhoto,
  trailingTile,
}: PhotoTilesProps): ReactElement {
  const tiles: ReactNode[] = photoIds.map((photoId, index) => (
    <Pressable
      key={photoId}
      role="button"
      label={texts.photos.photoLabel(index, photoIds.length)}
      feedback="scale"
      onPress={() => void onPressPhoto(index)}
    >
      <PhotoImage photoId={photoId} variant="thumbnail" style={PHOTO_TILE_STYLE} />
    </Pressable>
  ));
  const [firstTile, secondTile, thirdTile] = [...tiles, trailingTile];

  return (
    <Row>
      <View style={styles.slot}>{firstTile}</View>
      <View style={styles.slot}>{secondTile}</View>
      <View style={styles.slot}>{thirdTile}</View>
    </Row>
  );
}

/** The "Photos" section of a detail screen. Renders nothing without photos. */
export function PhotoStrip({ photoIds }: { photoIds: string[] }): ReactElement | null {
  const navigation = useAppNavigation();
  if (photoIds.length === 0) return null;
  return (
    <>
      <SectionHeader title={texts.photos.title} detail={String(photoIds.length)} />
      <PhotoTiles
        photoIds={photoIds}
        onPressPhoto={(initialIndex) =>
          navigation.navigate('PhotoViewer', { photoIds, initialIndex })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ slot: { flex: 1 } });
