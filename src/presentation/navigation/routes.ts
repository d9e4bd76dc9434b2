import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = Record<'Cooks' | 'Grills' | 'Recipes' | 'Stats' | 'Settings', undefined>;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Tour: undefined;
  CookDetail: { cookId: string };
  /** Edits `cookId`, or starts a new cook from an earlier cook, a recipe, a title or nothing. */
  CookForm: { cookId?: string; sourceCookId?: string; recipeId?: string; title?: string };
  GrillForm: { grillId?: string };
  RecipeDetail: { recipeId: string };
  RecipeForm: { recipeId?: string };
  PhotoViewer: { photoIds: string[]; initialIndex: number };
  ShareCard: { cookId: string };
  Idea: { ideaId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
