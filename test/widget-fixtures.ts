import { applyChanges, EMPTY_RECORDS } from '@application/logbook/logbook-records';
import { selectCurrentCook, selectOpenCooks } from '@application/logbook/logbook-selectors';
import { buildWidgetSnapshot } from '@domain/widgets/build-widget-snapshot';
import { texts } from '@presentation/i18n';
import { createFormatters } from '@presentation/i18n/formatters';

import { buildGrill, TEST_NOW } from './builders';
import { createFakeLocaleProvider } from './fakes/system-fakes';

export const TEST_LOCALIZATION = {
  texts: texts.widgets,
  formatters: createFormatters(
    createFakeLocaleProvider({ uses24HourClock: true }).getLocale(),
    'C',
  ),
};

export function buildTestSnapshot(
  cooks,
  { grills = [buildGrill()], meatTempC = null, now = TEST_NOW } = {},
) {
  const records = applyChanges(EMPTY_RECORDS, { cooks, grills });
  const openCooks = selectOpenCooks(records);
  const currentCook = selectCurrentCook(records);
  return buildWidgetSnapshot(
    { cooks, grills: records.grills, openCooks, currentCook, meatTempC },
    now,
    TEST_LOCALIZATION,
  );
}
