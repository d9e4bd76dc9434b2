import type { ReactElement } from 'react';

import type { Recipe } from '@domain/recipes/recipe';
import { FigureRow } from '@presentation/components/layout/figure-row';
import { Column, Row } from '@presentation/components/layout/stacks';
import { Tag } from '@presentation/components/text/tag';
import { Text } from '@presentation/components/text/text';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

function formatOptional(value: number | null, format: (value: number) => string): string | null {
  return value === null ? null : format(value);
}

export function RecipeIntro({ recipe }: { recipe: Recipe }): ReactElement {
  const { formatTotalDuration, formatTemperature } = useFormatters();
  const { prep, cook, core, serves } = texts.recipes.detail;
  // With ingredients, their stepper shows the servings.
  const servings = recipe.ingredients.length === 0 ? recipe.servings : null;

  return (
    <>
      {recipe.technique !== null && (
        <Row>
          <Tag label={texts.cooks.techniques[recipe.technique]} />
        </Row>
      )}
      <Column gap="xs">
        <Text role="heading" variant="title">
          {recipe.name}
        </Text>
        {recipe.summary !== null && <Text color="textMuted">{recipe.summary}</Text>}
      </Column>
      <FigureRow
        figures={[
          { label: prep, value: formatOptional(recipe.prepMin, formatTotalDuration) },
          { label: cook, value: formatOptional(recipe.cookMin, formatTotalDuration) },
          { label: core, value: formatOptional(recipe.targetCoreTempC, formatTemperature) },
          { label: serves, value: formatOptional(servings, String) },
        ]}
      />
    </>
  );
}
