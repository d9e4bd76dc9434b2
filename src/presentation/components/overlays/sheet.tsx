import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Pressable } from '@presentation/components/controls/pressable';
import { Text } from '@presentation/components/text/text';
import { useBackPress } from '@presentation/hooks/use-back-press';
import { texts } from '@presentation/i18n';
import { DURATIONS_MS, GUTTER, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import type { OpenSheet } from './overlay-store';
import { getSheetSurfaceStyle, SheetHeader } from './sheet-header';
import { useOverlays, useOverlayStore } from './use-overlays';
import { SheetGuardContext } from './use-sheet-guard';

const DISMISS_DISTANCE = 80;
const ENTER_TIMING = { duration: DURATIONS_MS.sheetEnter, easing: Easing.out(Easing.cubic) };

export function Sheet({ sheet, isTop }: { sheet: OpenSheet; isTop: boolean }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { confirmDiscard } = useOverlays();
  const keyboard = useReanimatedKeyboardAnimation();
  const dragOffset = useSharedValue(0);
  const hiddenPercent = useSharedValue(100);
  const overlayStore = useOverlayStore();

  function setHasChanges(hasChanges: boolean): void {
    overlayStore.getState().setSheetChanges(sheet.id, hasChanges);
  }

  async function dismissSheet(): Promise<void> {
    if (!sheet.isDismissible) return;
    const hasChanges = overlayStore.getState().changedSheetIds.includes(sheet.id);
    if (!hasChanges || (await confirmDiscard())) sheet.closeSheet();
  }

  useBackPress(isTop, dismissSheet);

  // SlideInDown travels the window's height, so a short sheet would show only in its last frames.
  useEffect(() => {
    hiddenPercent.set(withTiming(0, ENTER_TIMING));
  }, [hiddenPercent]);

  const dragGesture = usePanGesture({
    enabled: sheet.isDismissible,
    onUpdate: (event) => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      dragOffset.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(dismissSheet);
    },
  });

  // The keyboard's height is negative while it is open.
  const panelStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(insets.bottom, -keyboard.height.value),
    transform: [{ translateY: `${hiddenPercent.get()}%` }, { translateY: dragOffset.get() }],
  }));

  return (
    <>
      <Animated.View
        aria-hidden
        entering={FadeIn.duration(DURATIONS_MS.sheetEnter)}
        exiting={FadeOut.duration(DURATIONS_MS.sheetExit)}
        style={styles.backdrop}
      >
        <Pressable
          role="button"
          label={texts.common.close}
          tabIndex={-1}
          onPress={() => void dismissSheet()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        aria-hidden={!isTop}
        exiting={SlideOutDown.duration(DURATIONS_MS.sheetExit).easing(Easing.quad)}
        pointerEvents="box-none"
        style={[styles.frame, { paddingTop: insets.top + SPACING.lg }]}
      >
        <Animated.View
          role="dialog"
          aria-label={sheet.title}
          aria-modal={isTop}
          onAccessibilityEscape={() => void dismissSheet()}
          style={[styles.panel, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <SheetHeader
                title={sheet.title}
                onClose={sheet.isDismissible ? dismissSheet : undefined}
              />
            </View>
          </GestureDetector>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {sheet.message !== undefined && <Text color="textMuted">{sheet.message}</Text>}
            <SheetGuardContext value={setHasChanges}>{sheet.content}</SheetGuardContext>
          </ScrollView>
        </Animated.View>
      </Animated.View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  frame: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  panel: { ...getSheetSurfaceStyle(colors), flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
}));
