import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Cook, MAX_RATING } from '@domain/cooks/cook';
import { Icon } from '@presentation/components/art/icon';
import { Pressable } from '@presentation/components/controls/pressable';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { CONTROL_SIZES } from '@presentation/theme/metrics';

import { useCookUpdate } from '../hooks/use-cook-update';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

/** Pressing the current rating clears it. */
export function RatingStars({ cook, iconSize }: { cook: Cook; iconSize: number }): ReactElement {
  const { haptics } = useApplication().services;
  const saveChanges = useCookUpdate(cook.id);
  const { label, clearHint } = texts.cookDetail.rating;

  function toggleRating(rating: number): void {
    haptics.playSelection();
    void saveChanges({ rating: rating === cook.rating ? null : rating });
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {RATINGS.map((rating) => (
        <Pressable
          key={rating}
          role="radio"
          label={texts.cooks.starCount(rating)}
          aria-checked={rating === cook.rating}
          accessibilityHint={rating === cook.rating ? clearHint : undefined}
          onPress={() => toggleRating(rating)}
          style={styles.star}
        >
          <Icon
            name={rating <= (cook.rating ?? 0) ? 'star' : 'star-outline'}
            size={iconSize}
            color="rating"
          />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the outer stars, and not their touch targets, with the gutters.
  row: { flexDirection: 'row', marginHorizontal: -10 },
  star: {
    width: CONTROL_SIZES.touchTarget,
    height: CONTROL_SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
