import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CookDetailScreen } from '@presentation/screens/cook-detail';
import { CookFormScreen } from '@presentation/screens/cook-form';
import { CooksScreen } from '@presentation/screens/cooks';
import { GrillFormScreen } from '@presentation/screens/grill-form';
import { GrillsScreen } from '@presentation/screens/grills';
import { IdeaScreen } from '@presentation/screens/idea';
import { PhotoViewerScreen } from '@presentation/screens/photo-viewer';
import { RecipeDetailScreen } from '@presentation/screens/recipe-detail';
import { RecipeFormScreen } from '@presentation/screens/recipe-form';
import { RecipesScreen } from '@presentation/screens/recipes';
import { SettingsScreen } from '@presentation/screens/settings';
import { ShareCardScreen } from '@presentation/screens/share-card';
import { StatsScreen } from '@presentation/screens/stats';
import { TourScreen } from '@presentation/screens/tour';

import type { StackParams, TabParams } from './routes';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

// These screens slide up but are not native modals, which would cover the app's sheets and toasts.
const TASK_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
};

const VIEWER_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

// With inline requires, getComponent leaves a screen's modules unevaluated until it opens.
function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Cooks" component={CooksScreen} />
      <Tab.Screen name="Grills" getComponent={() => GrillsScreen} />
      <Tab.Screen name="Recipes" getComponent={() => RecipesScreen} />
      <Tab.Screen name="Stats" getComponent={() => StatsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="CookDetail" getComponent={() => CookDetailScreen} />
      <Stack.Screen name="RecipeDetail" getComponent={() => RecipeDetailScreen} />
      <Stack.Screen
        name="PhotoViewer"
        getComponent={() => PhotoViewerScreen}
        options={VIEWER_OPTIONS}
      />
      <Stack.Group screenOptions={TASK_OPTIONS}>
        <Stack.Screen name="Tour" getComponent={() => TourScreen} />
        <Stack.Screen name="CookForm" getComponent={() => CookFormScreen} />
        <Stack.Screen name="GrillForm" getComponent={() => GrillFormScreen} />
        <Stack.Screen name="RecipeForm" getComponent={() => RecipeFormScreen} />
        <Stack.Screen name="ShareCard" getComponent={() => ShareCardScreen} />
        <Stack.Screen name="Idea" getComponent={() => IdeaScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
