import { type ReactElement, useState } from 'react';

import { selectSortedCooks } from '@application/logbook/logbook-selectors';
import { getAverageRating } from '@domain/recipes/recipe-content';
import { Button } from '@presentation/components/controls/button';
import { CookCard } from '@presentation/components/cooks/cook-card';
import { SectionHeader } from '@presentation/components/text/section-header';
import { useLogbook } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

// The cards are not virtualized, so they mount one page at a time.
const INITIAL_COOK_COUNT = 3;
const PAGE_SIZE = 10;

/** The cooks that were made from the recipe, newest first. Renders nothing without any. */
export function RecipeCooks({ recipeId }: { recipeId: string }): ReactElement | null {
  const { formatNumber } = useFormatters();
  const cooks = useLogbook(selectSortedCooks).filter((cook) => cook.recipeId === recipeId);
  const [visibleCount, setVisibleCount] = useState(INITIAL_COOK_COUNT);
  if (cooks.length === 0) return null;

  const { detail } = texts.recipes;
  const rating = getAverageRating(cooks);
  const ratingText = rating === null ? '' : ` · ${detail.averageRating(formatNumber(rating))}`;

  return (
    <>
      <SectionHeader
        title={detail.cooks}
        detail={`${texts.cooks.cookCount(cooks.length)}${ratingText}`}
      />
      {cooks.slice(0, visibleCount).map((cook) => (
        <CookCard key={cook.id} cook={cook} showsYear />
      ))}
      {cooks.length > visibleCount && (
        <Button
          variant="outline"
          label={detail.moreCooks}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
