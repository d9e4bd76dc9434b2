import type { ReactElement } from 'react';

import { Column } from '@presentation/components/layout/stacks';
import { SectionHeader } from '@presentation/components/text/section-header';
import { texts } from '@presentation/i18n';

import { TimerCountdown } from './timer-countdown';
import { TimerPresets } from './timer-presets';
import { useCookTimer } from './use-cook-timer';

/** Sets, shows and cancels the timer of a cook in progress. */
export function RemindMe({ cookId }: { cookId: string }): ReactElement {
  const timer = useCookTimer(cookId);
  return (
    <Column>
      <SectionHeader title={texts.reminders.timer.title} />
      {timer === undefined ? (
        <TimerPresets cookId={cookId} />
      ) : (
        <TimerCountdown key={timer.fireAt} timer={timer} />
      )}
    </Column>
  );
}
