import { type ReactElement, useState } from 'react';

import { saveRecipe } from '@application/recipes/recipe-operations';
import type { Recipe } from '@domain/recipes/recipe';
import { NotFoundScreen } from '@presentation/components/feedback/not-found-screen';
import { FormScreen } from '@presentation/components/forms/form-screen';
import { PhotoField } from '@presentation/components/forms/photo-field';
import { useRecordForm } from '@presentation/components/forms/use-record-form';
import { useApplication, useLogbook } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { useLastDefined } from '@presentation/hooks/use-last-defined';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';
import { texts } from '@presentation/i18n';
import { type ScreenProps, useAppNavigation } from '@presentation/navigation/routes';

import { IngredientFields } from './components/ingredient-fields';
import { OverviewFields } from './components/overview-fields';
import { StepFields } from './components/step-fields';
import { createRecipeFormSchema, mergeRecipeFields } from './recipe-form-schema';
import { getRecipeValues } from './recipe-values';

function RecipeForm({ recipe }: { recipe: Recipe | undefined }): ReactElement {
  const application = useApplication();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const checkWrite = useWriteFeedback();
  const [initialPhotoIds] = useState(recipe?.photoIds ?? []);

  const form = useRecordForm({
    getInitialValues: () =>
      getRecipeValues(
        recipe?.id ?? application.services.idGenerator.createId(),
        recipe,
        formatters,
      ),
    schema: createRecipeFormSchema(formatters),
    saveRecord: (fields, changedValues) =>
      checkWrite(
        saveRecipe(
          application,
          fields.id,
          (latestRecipe) => mergeRecipeFields(latestRecipe, fields, changedValues, initialPhotoIds),
          fields.photos.newPhotos,
        ),
      ),
    // The list is sorted by name, so a new recipe would usually be out of view in it.
    onSaved: ({ id }) =>
      recipe === undefined
        ? navigation.replace('RecipeDetail', { recipeId: id })
        : navigation.goBack(),
  });
  const title = recipe === undefined ? texts.recipes.newRecipe : texts.recipes.form.editTitle;

  return (
    <FormScreen title={title} form={form}>
      <OverviewFields form={form} />
      <IngredientFields form={form} />
      <StepFields form={form} />
      <PhotoField {...form.bindField('photos')} />
    </FormScreen>
  );
}

export function RecipeFormScreen({ route }: ScreenProps<'RecipeForm'>): ReactElement {
  const { recipeId } = route.params;
  // The form stays open when a sync deletes its recipe, and saving restores the recipe.
  const recipe = useLastDefined(
    useLogbook((state) => (recipeId === undefined ? undefined : state.recipes.get(recipeId))),
  );
  if (recipeId !== undefined && recipe === undefined)
    return <NotFoundScreen {...texts.recipes.notFound} />;
  return <RecipeForm recipe={recipe} />;
}
