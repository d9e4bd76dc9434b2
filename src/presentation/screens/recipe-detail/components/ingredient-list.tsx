import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { isIngredientHeading } from '@domain/recipes/recipe-content';
import { Button } from '@presentation/components/controls/button';
import { Column, Row } from '@presentation/components/layout/stacks';
import { SectionHeader } from '@presentation/components/text/section-header';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';

import { IngredientItem } from './ingredient-item';
import { ServingCountStepper } from './serving-count-stepper';

/** The ingredients as a checklist. The stepper scales what is shown and stores nothing. */
export function IngredientList({ recipe }: { recipe: Recipe }): ReactElement | null {
  const baseServings = recipe.servings ?? 1;
  const [servings, setServings] = useState(baseServings);
  if (recipe.ingredients.length === 0) return null;

  return (
    <Column gap="sm">
      <SectionHeader title={texts.recipes.ingredients}>
        {recipe.servings !== null && (
          <ServingCountStepper servings={servings} onChange={setServings} />
        )}
      </SectionHeader>
      {servings !== baseServings && (
        <Row>
          <Text variant="caption" color="textMuted" style={styles.scaleNote}>
            {texts.recipes.detail.scaled(baseServings)}
          </Text>
          <Button
            isPill
            variant="plain"
            label={texts.recipes.detail.resetServings}
            onPress={() => setServings(baseServings)}
          />
        </Row>
      )}
      {recipe.ingredients.map((ingredient, index) =>
        isIngredientHeading(ingredient) ? (
          <Text key={index} role="heading" variant="label" style={styles.heading}>
            {ingredient.name}
          </Text>
        ) : (
          <IngredientItem
            key={index}
            ingredient={ingredient}
            scaleFactor={servings / baseServings}
          />
        ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scaleNote: { flex: 1 },
  heading: { paddingTop: SPACING.xs },
});
