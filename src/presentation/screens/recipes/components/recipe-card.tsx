import type { ReactElement } from 'react';

import type { Recipe } from '@domain/recipes/recipe';
import { getTotalMinutes } from '@domain/recipes/recipe-content';
import { Pressable } from '@presentation/components/controls/pressable';
import { RecipeSummary } from '@presentation/components/recipes/recipe-summary';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';

export function RecipeCard({ recipe }: { recipe: Recipe }): ReactElement {
  const navigation = useAppNavigation();
  const { formatTotalDuration } = useFormatters();
  const totalMinutes = getTotalMinutes(recipe);
  const labelParts = [
    recipe.name,
    recipe.technique === null ? null : texts.cooks.techniques[recipe.technique],
    totalMinutes === null ? null : formatTotalDuration(totalMinutes),
  ];

  return (
    <Pressable
      role="button"
      label={labelParts.filter((part) => part !== null).join(', ')}
      feedback="scale"
      onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
    >
      <RecipeSummary recipe={recipe} />
    </Pressable>
  );
}
