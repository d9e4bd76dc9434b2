import { type ReactElement, useState } from 'react';

import { getCookInstant } from '@domain/cooks/cook-times';
import { IconButton } from '@presentation/components/controls/icon-button';
import { LiveBanner } from '@presentation/components/cooks/live-banner';
import { NextTimeNotice } from '@presentation/components/cooks/next-time-notice';
import { useCookActions } from '@presentation/components/cooks/use-cook-actions';
import { useGrillName } from '@presentation/components/cooks/use-grill-name';
import { useSimilarCooksText } from '@presentation/components/cooks/use-similar-cooks-text';
import { Footer } from '@presentation/components/layout/footer';
import { Screen } from '@presentation/components/layout/screen';
import { ScrollContent } from '@presentation/components/layout/scroll-content';
import { PhotoStrip } from '@presentation/components/photos/photo-strip';
import { RemindMe } from '@presentation/components/reminders/remind-me';
import { TimerBadge } from '@presentation/components/reminders/timer-badge';
import { useCookTimer } from '@presentation/components/reminders/use-cook-timer';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';

import { TemperatureChart } from './chart/temperature-chart';
import { CookDetails } from './cook-details';
import { LatestReadings } from './latest-readings';
import { TimelineSection } from './timeline/timeline-section';
import { useEntryActions } from '../hooks/use-entry-actions';
import { useTimeline } from '../hooks/use-timeline';
import { ENTRY_ICONS } from './timeline/entry-display';
import { EventButtons } from './timeline/event-buttons';
import { type CookViewProps, useHeaderActions } from '../hooks/use-header-actions';

/** The scroll offset at which the banner's title has left the screen. */
const TITLE_SCROLL_OFFSET = 72;

export function LiveCook({ cook, onDelete }: CookViewProps): ReactElement {
  const actions = useHeaderActions({ cook, onDelete });
  const grillName = useGrillName(cook.grillId);
  const { completeCookNow } = useCookActions();
  const similarCooksText = useSimilarCooksText(cook);
  const { openNewEntry } = useEntryActions(cook);
  const timeline = useTimeline(cook.id);
  const timer = useCookTimer(cook.id);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen
      title={isScrolled && timer === undefined ? cook.title : undefined}
      leadingButton="back"
      actions={
        <>
          {timer !== undefined && <TimerBadge key={timer.fireAt} fireAt={timer.fireAt} />}
          {actions.map((action) => (
            <IconButton key={action.label} {...action} />
          ))}
        </>
      }
    >
      <ScrollContent
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
      >
        <LiveBanner
          size="large"
          overline={`${texts.cooks.statuses.in_progress} · ${grillName}`}
          title={cook.title}
          startAt={getCookInstant(cook)}
        >
          {similarCooksText !== null && (
            <Text variant="label" weight={600} color="onMedia">
              {similarCooksText}
            </Text>
          )}
        </LiveBanner>
        <LatestReadings timeline={timeline} targetTempC={cook.targetTempC} />
        <EventButtons cook={cook} />
        {timeline.status === 'loaded' && (
          <TemperatureChart cook={cook} entries={timeline.entries} />
        )}
        <RemindMe cookId={cook.id} />
        <NextTimeNotice sourceCookId={cook.sourceCookId} />
        <TimelineSection cook={cook} timeline={timeline} />
        <PhotoStrip photoIds={cook.photoIds} />
        <CookDetails cook={cook} />
      </ScrollContent>
      <Footer
        buttons={[
          {
            label: texts.cookDetail.timeline.logTemps,
            icon: ENTRY_ICONS.reading,
            onPress: () => openNewEntry('reading'),
          },
          {
            label: texts.cooks.complete,
            icon: 'checkmark',
            variant: 'secondary',
            onPress: () => completeCookNow(cook),
          },
        ]}
      />
    </Screen>
  );
}
