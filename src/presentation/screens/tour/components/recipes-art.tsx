import type { ReactElement } from 'react';

import { FigureRow } from '@presentation/components/layout/figure-row';
import { RecipeSummary } from '@presentation/components/recipes/recipe-summary';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

import { TiltedCard } from './tilted-card';
import { EXAMPLE_RECIPE } from '../example-records';

export function RecipesArt(): ReactElement {
  const { formatTemperature, formatTotalDuration } = useFormatters();
  const { prepMin, cookMin, targetCoreTempC } = EXAMPLE_RECIPE;
  const labels = texts.tour.examples.recipeFigures;
  return (
    <>
      <TiltedCard degrees={-2.5}>
        <RecipeSummary recipe={EXAMPLE_RECIPE} />
      </TiltedCard>
      <TiltedCard degrees={2}>
        <FigureRow
          figures={[
            { label: labels.prep, value: formatTotalDuration(prepMin) },
            { label: labels.cook, value: formatTotalDuration(cookMin) },
            { label: labels.core, value: formatTemperature(targetCoreTempC) },
          ]}
        />
      </TiltedCard>
    </>
  );
}
