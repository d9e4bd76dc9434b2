import type { ReactElement } from 'react';

import type { Cook } from '@domain/cooks/cook';
import { summarizeTemperatures } from '@domain/timeline/temperature-summary';
import type { TimelineEntry } from '@domain/timeline/timeline-entry';
import { Notice } from '@presentation/components/feedback/notice';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

import { ENTRY_ICONS } from './timeline/entry-display';
import { useCookUpdate } from '../hooks/use-cook-update';

interface PeakOfferProps {
  cook: Cook;
  entries: readonly TimelineEntry[];
}

/** Offers the highest meat reading while the reached temperature is empty. */
export function PeakOffer({ cook, entries }: PeakOfferProps): ReactElement | null {
  const { formatTemperature } = useFormatters();
  const saveChanges = useCookUpdate(cook.id);
  const peakTempC = summarizeTemperatures(entries, 'meatTempC')?.max;
  if (cook.reachedTempC !== null || peakTempC === undefined) return null;

  const { title, action } = texts.cookDetail.peak;
  return (
    <Notice
      icon={ENTRY_ICONS.reading}
      title={title(formatTemperature(peakTempC))}
      action={{ label: action, onPress: () => saveChanges({ reachedTempC: peakTempC }) }}
    />
  );
}
