import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { createApplication } from '@application/application';
import type { Services } from '@domain/services';
import { ApplicationContext } from '@presentation/hooks/use-application';
import { FontScaleContext } from '@presentation/hooks/use-font-scale';
import { PlatformComponentsContext } from '@presentation/hooks/use-platform-components';
import { AppNavigation } from '@presentation/navigation/app-navigation';
import type { PlatformComponents } from '@presentation/platform/platform-components';
import { useColors } from '@presentation/theme/use-theme';

import { BackgroundTasks } from './background/background-tasks';
import { ErrorBoundary } from './error-boundary';
import { FormattersProvider } from './formatters-provider';
import { LoadGate } from './load-gate';

export interface AppServices extends Services {
  components: PlatformComponents;
  /** Scales text on top of the system's setting. */
  fontScale?: number;
}

export function App({ services }: { services: AppServices }): ReactElement {
  const [application] = useState(() => createApplication(services));
  const { background } = useColors();
  const { SafeAreaProvider } = services.components;

  useEffect(() => services.appShell.setWindowColor(background), [background, services]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ApplicationContext value={application}>
            <PlatformComponentsContext value={services.components}>
              <FontScaleContext value={services.fontScale ?? 1}>
                <LoadGate>
                  <ErrorBoundary
                    renderContent={(crashCount) => (
                      <FormattersProvider>
                        <AppNavigation restoresDrafts={crashCount === 0}>
                          <BackgroundTasks />
                        </AppNavigation>
                      </FormattersProvider>
                    )}
                  />
                </LoadGate>
              </FontScaleContext>
            </PlatformComponentsContext>
          </ApplicationContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
