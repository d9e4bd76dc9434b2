import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';

import { deleteRecipe } from '@application/recipes/recipe-operations';
import type { Recipe } from '@domain/recipes/recipe';
import { getFoodArt } from '@presentation/components/art/food-art';
import { NotFoundScreen } from '@presentation/components/feedback/not-found-screen';
import { Notice } from '@presentation/components/feedback/notice';
import { Footer } from '@presentation/components/layout/footer';
import { HeroScreen } from '@presentation/components/layout/hero-screen';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { PhotoStrip } from '@presentation/components/photos/photo-strip';
import { useApplication, useLogbook } from '@presentation/hooks/use-application';
import { useWriteFeedback } from '@presentation/hooks/use-write-feedback';
import { texts } from '@presentation/i18n';
import { type ScreenProps, useAppNavigation } from '@presentation/navigation/routes';

import { IngredientList } from './components/ingredient-list';
import { RecipeCooks } from './components/recipe-cooks';
import { RecipeIntro } from './components/recipe-intro';
import { StepList } from './components/step-list';

function KeepAwake(): null {
  // Deactivation rejects when the system refused the activation, which needs no handling.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function RecipeDetailScreen({ route }: ScreenProps<'RecipeDetail'>): ReactElement {
  const application = useApplication();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { confirmAction, showToast } = useOverlays();
  const checkWrite = useWriteFeedback();
  const storedRecipe = useLogbook((state) => state.recipes.get(route.params.recipeId));
  // Keeps the recipe on screen from its deletion here until the screen has animated out.
  const [deletedRecipe, setDeletedRecipe] = useState<Recipe>();
  const recipe = storedRecipe ?? deletedRecipe;
  const { detail, deletion } = texts.recipes;

  if (recipe === undefined) return <NotFoundScreen {...texts.recipes.notFound} />;
  const { id: recipeId, name } = recipe;

  function openForm(): void {
    navigation.navigate('RecipeForm', { recipeId });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: deletion.title,
      message: deletion.message(name),
      confirmLabel: texts.common.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDeletedRecipe(recipe);
    if (!(await checkWrite(deleteRecipe(application, recipeId)))) return;
    navigation.goBack();
    showToast({ message: deletion.toast });
  }

  function startCook(): void {
    navigation.navigate('CookForm', { recipeId });
  }

  return (
    <HeroScreen
      title={name}
      photoIds={recipe.photoIds}
      art={getFoodArt(recipe)}
      actions={[
        { icon: 'create-outline', label: texts.common.edit, onPress: openForm },
        { icon: 'trash-outline', label: deletion.action, onPress: confirmDeletion },
      ]}
      footer={<Footer buttons={[{ label: detail.cookThis, icon: 'flame', onPress: startCook }]} />}
    >
      {isFocused && <KeepAwake />}
      <RecipeIntro recipe={recipe} />
      {recipe.ingredients.length === 0 && recipe.steps.length === 0 && (
        <Notice
          icon="list"
          title={detail.noContent.title}
          message={detail.noContent.message}
          action={{ label: detail.noContent.action, onPress: openForm }}
        />
      )}
      {/* Checked indexes and scaled servings are only valid for one version of the list. */}
      <IngredientList key={JSON.stringify([recipe.servings, recipe.ingredients])} recipe={recipe} />
      <StepList recipe={recipe} />
      <PhotoStrip photoIds={recipe.photoIds} />
      <RecipeCooks recipeId={recipeId} />
    </HeroScreen>
  );
}
