import { type NavigationAction, type Route, StackActions } from '@react-navigation/native';
import { shallow } from 'zustand/vanilla/shallow';

import type { Link } from '@domain/links/link';
import type { StackParams } from '@presentation/navigation/routes';

type Destination = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

/** Screens that hold no input and that the user would not expect to return to. */
const REPLACEABLE_SCREENS = new Set<string>(['Tour', 'PhotoViewer', 'Idea']);

function getDestination(link: Link, currentCookId: string | undefined): Destination {
  switch (link.kind) {
    case 'cooks':
      return { name: 'Tabs', params: { screen: 'Cooks' } };
    case 'stats':
      return { name: 'Tabs', params: { screen: 'Stats' } };
    case 'cook':
      return { name: 'CookDetail', params: { cookId: link.cookId } };
    case 'current_cook':
      return currentCookId === undefined
        ? { name: 'Tabs', params: { screen: 'Cooks' } }
        : { name: 'CookDetail', params: { cookId: currentCookId } };
    case 'new_cook':
      return { name: 'CookForm', params: {} };
    case 'new_recipe':
      return { name: 'RecipeForm', params: {} };
    case 'idea':
      return { name: 'Idea', params: { ideaId: link.ideaId } };
  }
}

/**
 * Returns the action that opens `link`, or `null` when `topRoute` already shows it. A screen opens
 * above a form, which keeps its input; returning to a tab triggers the form's discard prompt.
 */
export function getLinkAction(
  link: Link,
  currentCookId: string | undefined,
  topRoute: Pick<Route<string>, 'name' | 'params'>,
): NavigationAction | null {
  const { name, params } = getDestination(link, currentCookId);
  if (name === 'Tabs') return StackActions.popTo(name, params);
  if (topRoute.name === name && shallow(topRoute.params, params)) return null;
  return REPLACEABLE_SCREENS.has(topRoute.name)
    ? StackActions.replace(name, params)
    : StackActions.push(name, params);
}
