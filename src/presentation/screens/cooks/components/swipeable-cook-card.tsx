import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ReduceMotion } from 'react-native-reanimated';

import type { Cook } from '@domain/cooks/cook';
import { Icon } from '@presentation/components/art/icon';
import { Pressable } from '@presentation/components/controls/pressable';
import { CookCard } from '@presentation/components/cooks/cook-card';
import { useCookActions } from '@presentation/components/cooks/use-cook-actions';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

// A card that closed within one frame would take the tap that closed it as a press.
const ANIMATION_OPTIONS = { reduceMotion: ReduceMotion.Never };

/** The card of a planned or in-progress cook: swiping left shows "Complete". */
export function SwipeableCookCard({ cook }: { cook: Cook }): ReactElement {
  const styles = useStyles();
  const { completeCookNow } = useCookActions();
  const [isRevealed, setIsRevealed] = useState(false);

  // The card is not closed first: completing unmounts it, and a failed write can be tried again.
  function completeCook(): void {
    void completeCookNow(cook);
  }

  function renderAction(): ReactElement {
    return (
      <View aria-hidden={!isRevealed} style={[styles.actionFrame, !isRevealed && styles.hidden]}>
        <View style={styles.actionFill} />
        <Pressable
          role="button"
          label={texts.cooks.complete}
          tabIndex={isRevealed ? 0 : -1}
          onPress={completeCook}
          style={styles.action}
        >
          <Icon name="checkmark-circle" size={26} color="successTint" />
          <Text variant="label" color="successTint" maxScale={1.2}>
            {texts.cooks.complete}
          </Text>
        </Pressable>
      </View>
    );
  }

  return (
    <Swipeable
      testID={`swipe-${cook.id}`}
      animationOptions={ANIMATION_OPTIONS}
      overshootRight={false}
      rightThreshold={40}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      containerStyle={styles.container}
    >
      {/* The end of a swipe is not a press on the card. */}
      <CookCard cook={cook} isDisabled={isRevealed} onComplete={completeCook} />
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { borderRadius: RADII.card },
  actionFrame: { width: 104 },
  // A pressed card shrinks, which would show the action behind it.
  hidden: { opacity: 0 },
  // Reaches under the card's rounded corners.
  actionFill: {
    position: 'absolute',
    inset: 0,
    left: -RADII.card,
    backgroundColor: colors.success,
  },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
}));
