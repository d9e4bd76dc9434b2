import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useApplication, useSettings } from '@presentation/hooks/use-application';
import { FormattersContext } from '@presentation/hooks/use-formatters';
import { createFormatters } from '@presentation/i18n/formatters';

/** Rebuilds the formatters when the unit changes, or the locale or time zone did in the background. */
export function FormattersProvider({ children }: { children: ReactNode }): ReactElement {
  const { localeProvider, appLifecycle } = useApplication().services;
  const unit = useSettings((settings) => settings.unit);
  const [locale, setLocale] = useState(localeProvider.getLocale);

  useEffect(
    () =>
      appLifecycle.subscribeToForeground(() => {
        const nextLocale = localeProvider.getLocale();
        if (JSON.stringify(nextLocale) !== JSON.stringify(locale)) setLocale(nextLocale);
      }),
    [appLifecycle, locale, localeProvider],
  );

  return <FormattersContext value={createFormatters(locale, unit)}>{children}</FormattersContext>;
}
