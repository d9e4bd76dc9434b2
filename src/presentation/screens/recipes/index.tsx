import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { searchRecipes, selectRecipeIndex } from '@application/recipes/recipe-selectors';
import { IconButton } from '@presentation/components/controls/icon-button';
import { SearchField } from '@presentation/components/controls/search-field';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { CardList } from '@presentation/components/layout/card-list';
import { Screen } from '@presentation/components/layout/screen';
import { ScrollContent } from '@presentation/components/layout/scroll-content';
import { useLogbook } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';
import { COLUMN_STYLE, GUTTER, SPACING } from '@presentation/theme/metrics';

import { RecipeCard } from './components/recipe-card';

export function RecipesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const recipeIndex = useLogbook(selectRecipeIndex);
  const [query, setQuery] = useState('');
  const matches = searchRecipes(recipeIndex, query);
  const { empty, noMatch } = texts.recipes;

  function openNewRecipe(): void {
    // A search that stayed active could hide the new recipe.
    setQuery('');
    navigation.navigate('RecipeForm', {});
  }

  const addButton = (
    <IconButton
      variant="primary"
      icon="add"
      label={texts.recipes.newRecipe}
      onPress={openNewRecipe}
    />
  );

  if (recipeIndex.length === 0) {
    return (
      <Screen title={texts.common.tabs.Recipes} actions={addButton}>
        <ScrollContent>
          <EmptyState
            icon="book-outline"
            title={empty.title}
            message={empty.message}
            action={{ label: empty.action, icon: 'add', onPress: openNewRecipe }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen title={texts.common.tabs.Recipes} actions={addButton}>
      <View style={styles.search}>
        <SearchField label={texts.recipes.search} value={query} onChange={setQuery} />
      </View>
      {matches.length === 0 ? (
        <ScrollContent keyboardDismissMode="on-drag">
          <EmptyState
            icon="search"
            title={noMatch.title}
            message={noMatch.message}
            action={{ label: noMatch.action, variant: 'secondary', onPress: () => setQuery('') }}
          />
        </ScrollContent>
      ) : (
        <CardList
          // A search starts at the top, wherever the full list was scrolled to.
          key={query === '' ? 'all' : 'matches'}
          data={matches}
          keyExtractor={(recipe) => recipe.id}
          renderItem={({ item }) => <RecipeCard recipe={item} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { ...COLUMN_STYLE, paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
