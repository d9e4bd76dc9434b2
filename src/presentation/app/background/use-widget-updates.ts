import { useEffect } from 'react';

import { startWidgetUpdates } from '@application/widgets/start-widget-updates';
import { useApplication } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

/** Keeps the widgets current. A change of unit, locale or time zone restarts the updates. */
export function useWidgetUpdates(): void {
  const application = useApplication();
  const formatters = useFormatters();

  useEffect(
    () => startWidgetUpdates(application, { texts: texts.widgets, formatters }),
    [application, formatters],
  );
}
