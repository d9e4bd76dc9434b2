import { type ReactElement, useState } from 'react';

import { CookSummary } from '@presentation/components/cooks/cook-summary';
import { LiveBanner } from '@presentation/components/cooks/live-banner';
import { useApplication } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

import { TiltedCard } from './tilted-card';
import { EXAMPLE_COOK, EXAMPLE_ELAPSED_MS, EXAMPLE_TARGET_C } from '../example-records';

export function CooksArt(): ReactElement {
  const { formatTemperature } = useFormatters();
  const [mountedAt] = useState(useApplication().services.clock.getNow);
  return (
    <>
      <TiltedCard degrees={-3}>
        <LiveBanner
          size="regular"
          overline={texts.cooks.nowCooking}
          title={texts.tour.examples.liveCook}
          startAt={new Date(mountedAt.getTime() - EXAMPLE_ELAPSED_MS).toISOString()}
          trailingText={texts.cooks.target(formatTemperature(EXAMPLE_TARGET_C))}
        />
      </TiltedCard>
      <TiltedCard degrees={2}>
        <CookSummary cook={EXAMPLE_COOK} subtitle={texts.tour.examples.offset} />
      </TiltedCard>
    </>
  );
}
