import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { IconButton } from '@presentation/components/controls/icon-button';
import { Row } from '@presentation/components/layout/stacks';
import { Tag } from '@presentation/components/text/tag';
import { texts } from '@presentation/i18n';
import type { ScreenProps } from '@presentation/navigation/routes';
import { GUTTER, SPACING } from '@presentation/theme/metrics';

import { FittedPhoto } from './components/fitted-photo';

const CLOSE_DISTANCE = 100;
const BACKDROP_FADE_DISTANCE = 500;

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { photoIds, initialIndex } = route.params;
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const isMotionReduced = useReducedMotion();
  const pullDistance = useSharedValue(0);

  // The gallery reports a released pull on every frame of its return.
  function closeViewer(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  // A drag that starts sideways or very fast is reported as a pan or a swipe, not as a pull.
  function endDrag(isDownward: boolean): void {
    if (isDownward && galleryRef.current?.getState().scale === 1) closeViewer();
  }

  function followPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    // With Reduce Motion the photo returns at once, and the gallery reports no release.
    if (translateY > CLOSE_DISTANCE && (released || isMotionReduced)) scheduleOnRN(closeViewer);
    if (!isMotionReduced) pullDistance.set(Math.max(0, translateY));
  }

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - pullDistance.get() / BACKDROP_FADE_DISTANCE,
  }));

  return (
    <GestureHandlerRootView style={styles.screen}>
      <StatusBar style="light" />
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <Gallery
        ref={galleryRef}
        data={photoIds}
        initialIndex={initialIndex}
        keyExtractor={(photoId) => photoId}
        renderItem={(photoId, photoIndex) => (
          <FittedPhoto
            photoId={photoId}
            label={texts.photos.photoLabel(photoIndex, photoIds.length)}
          />
        )}
        gap={SPACING.xxl}
        maxScale={4}
        tapOnEdgeToItem={false}
        onIndexChange={setIndex}
        onVerticalPull={followPull}
        onSwipe={(direction) => endDrag(direction === 'down')}
        onPanEnd={({ translationX, translationY }) =>
          endDrag(translationY > Math.max(CLOSE_DISTANCE, Math.abs(translationX)))
        }
      />
      <View style={[styles.closeButton, { top: insets.top + SPACING.md }]}>
        <IconButton variant="media" icon="close" label={texts.common.close} onPress={closeViewer} />
      </View>
      {photoIds.length > 1 && (
        <Row gap="lg" style={[styles.paging, { bottom: insets.bottom + SPACING.lg }]}>
          <IconButton
            variant="media"
            icon="chevron-back"
            label={texts.photos.previous}
            isDisabled={index === 0}
            onPress={() => galleryRef.current?.setIndex(index - 1)}
          />
          <Tag tone="media" label={texts.photos.photoLabel(index, photoIds.length)} />
          <IconButton
            variant="media"
            icon="chevron-forward"
            label={texts.photos.next}
            isDisabled={index === photoIds.length - 1}
            onPress={() => galleryRef.current?.setIndex(index + 1)}
          />
        </Row>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'black' },
  closeButton: { position: 'absolute', left: GUTTER },
  paging: { position: 'absolute', alignSelf: 'center' },
});
