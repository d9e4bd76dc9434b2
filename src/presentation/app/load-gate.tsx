import { type ReactNode, useEffect, useState } from 'react';

import { loadApplication, type LoadError } from '@application/application';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { loadFonts } from '@presentation/theme/fonts';

import { FailureScreen } from './failure-screen';

/** Renders nothing, under the splash screen, until the logbook and the fonts are loaded. */
export function LoadGate({ children }: { children: ReactNode }): ReactNode {
  const application = useApplication();
  const [status, setStatus] = useState<'loading' | 'loaded' | LoadError>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    // Without the bundled fonts, text falls back to the system's.
    const fontsLoad = loadFonts().catch(() => undefined);
    void Promise.all([loadApplication(application), fontsLoad]).then(([result]) =>
      setStatus(result.ok ? 'loaded' : result.error),
    );
  }, [application, status]);

  if (status === 'loading') return null;
  if (status === 'loaded') return children;
  return (
    <FailureScreen
      {...texts.common.loadErrors[status]}
      action={{ label: texts.common.tryAgain, onPress: () => setStatus('loading') }}
    />
  );
}
