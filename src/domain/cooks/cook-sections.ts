import { startOfMonth } from 'date-fns/startOfMonth';

import type { Cook } from './cook';
import { getCookInstant } from './cook-times';

export interface MonthSection {
  /** The first instant of the local month. */
  monthStart: string;
  cooks: Cook[];
}

/** `sortedCooks` is newest first, so a date is parsed once a month and not once a cook. */
export function groupCooksByMonth(sortedCooks: readonly Cook[]): MonthSection[] {
  const sections: MonthSection[] = [];
  let section: MonthSection | undefined;
  for (const cook of sortedCooks) {
    const instant = getCookInstant(cook);
    if (section === undefined || instant < section.monthStart) {
      section = { monthStart: startOfMonth(instant).toISOString(), cooks: [] };
      sections.push(section);
    }
    section.cooks.push(cook);
  }
  return sections;
}
