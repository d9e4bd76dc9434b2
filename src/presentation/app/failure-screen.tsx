import { type ReactElement, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ButtonProps } from '@presentation/components/controls/button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { ScrollContent } from '@presentation/components/layout/scroll-content';
import { useApplication } from '@presentation/hooks/use-application';

interface FailureScreenProps {
  title: string;
  message: string;
  action: ButtonProps;
}

/** Stands in for the whole app, so it depends on neither navigation nor the logbook. */
export function FailureScreen(props: FailureScreenProps): ReactElement {
  const { appShell } = useApplication().services;
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => appShell.hideSplashScreen(), [appShell]);

  return (
    <ScrollContent contentContainerStyle={{ paddingTop: top, paddingBottom: bottom }}>
      <EmptyState icon="bonfire-outline" {...props} />
    </ScrollContent>
  );
}
