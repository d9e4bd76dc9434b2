import { createContext } from 'react';

import type { Formatters } from '@presentation/i18n/formatters';

import { useRequiredContext } from './use-required-context';

export const FormattersContext = createContext<Formatters | null>(null);

/** The result changes when the unit, the locale or the time zone does. */
export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext);
}
