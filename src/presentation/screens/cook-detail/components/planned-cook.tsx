import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';

import { getCookInstant } from '@domain/cooks/cook-times';
import { getFoodArt } from '@presentation/components/art/food-art';
import { NextTimeNotice } from '@presentation/components/cooks/next-time-notice';
import { useCookActions } from '@presentation/components/cooks/use-cook-actions';
import { useSimilarCooksText } from '@presentation/components/cooks/use-similar-cooks-text';
import { Notice } from '@presentation/components/feedback/notice';
import { Footer } from '@presentation/components/layout/footer';
import { HeroScreen } from '@presentation/components/layout/hero-screen';
import { PhotoStrip } from '@presentation/components/photos/photo-strip';
import { Text } from '@presentation/components/text/text';
import { useNow } from '@presentation/hooks/use-now';
import { texts } from '@presentation/i18n';
import { formatTotalDuration } from '@presentation/i18n/format-duration';

import { CookDetails } from './cook-details';
import { CookOverview } from './cook-overview';
import { TimelineSection } from './timeline/timeline-section';
import { type CookViewProps, useHeaderActions } from '../hooks/use-header-actions';
import { useTimeline } from '../hooks/use-timeline';

function getCountdownText(plannedAt: string, now: Date): string {
  const { due, future, dayCount } = texts.cookDetail.countdown;
  const minutes = Math.ceil((Date.parse(plannedAt) - now.getTime()) / millisecondsInMinute);
  if (minutes <= 0) return due;
  if (minutes < 2 * minutesInDay) return future(formatTotalDuration(minutes));
  return future(dayCount(differenceInCalendarDays(plannedAt, now)));
}

function Countdown({ plannedAt }: { plannedAt: string }): ReactElement {
  const now = useNow(millisecondsInMinute);
  return (
    <Text variant="label" color="info">
      {getCountdownText(plannedAt, now)}
    </Text>
  );
}

export function PlannedCook({ cook, onDelete }: CookViewProps): ReactElement {
  const actions = useHeaderActions({ cook, onDelete });
  const { startCookNow, completeCookNow } = useCookActions();
  const similarCooksText = useSimilarCooksText(cook);
  // A cook that an edit set back to planned keeps its entries.
  const timeline = useTimeline(cook.id);

  return (
    <HeroScreen
      title={cook.title}
      photoIds={cook.photoIds}
      art={getFoodArt(cook)}
      actions={actions}
      footer={
        <Footer
          buttons={[
            {
              label: texts.cookDetail.startNow,
              icon: 'flame',
              onPress: () => startCookNow(cook.id),
            },
            {
              label: texts.cooks.complete,
              icon: 'checkmark',
              variant: 'secondary',
              onPress: () => completeCookNow(cook),
            },
          ]}
        />
      }
    >
      <CookOverview cook={cook} accessory={<Countdown plannedAt={getCookInstant(cook)} />} />
      {similarCooksText !== null && (
        <Notice icon="time-outline" tone="info" title={similarCooksText} />
      )}
      <NextTimeNotice sourceCookId={cook.sourceCookId} />
      <PhotoStrip photoIds={cook.photoIds} />
      <CookDetails cook={cook} />
      {timeline.entries.length > 0 && <TimelineSection cook={cook} timeline={timeline} />}
    </HeroScreen>
  );
}
