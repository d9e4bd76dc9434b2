import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { Application } from '@application/application';
import { OverlayProvider } from '@presentation/components/overlays/overlay-provider';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { useColors, useIsDark } from '@presentation/theme/use-theme';

import { RootStack } from './root-stack';

interface AppNavigationProps {
  /** Whether the forms that were open when the app was killed open again. */
  restoresDrafts: boolean;
  /** Mounted beside the screens, with access to navigation and overlays. */
  children: ReactNode;
}

function getInitialState({ settings, drafts }: Application, restoresDrafts: boolean): InitialState {
  const draftRoutes = restoresDrafts ? drafts.listDrafts().map((draft) => draft.route) : [];
  const showsTour = !settings.getState().tourSeen && draftRoutes.length === 0;
  return { routes: [{ name: 'Tabs' }, ...(showsTour ? [{ name: 'Tour' }] : draftRoutes)] };
}

export function AppNavigation({ restoresDrafts, children }: AppNavigationProps): ReactElement {
  const application = useApplication();
  const [initialState] = useState(() => getInitialState(application, restoresDrafts));
  const { background, surface: card, border, text, primary } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      initialState={initialState}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background, card, border, text, primary },
      }}
      documentTitle={{ formatter: () => texts.common.appName }}
      onReady={application.services.appShell.hideSplashScreen}
      onStateChange={(state) =>
        application.drafts.retainDrafts(state?.routes.map(({ key }) => key) ?? [])
      }
    >
      <OverlayProvider>
        <RootStack />
        {children}
      </OverlayProvider>
    </NavigationContainer>
  );
}
