import type { ReactElement } from 'react';

import { getCookInstant } from '@domain/cooks/cook-times';
import { IconButton } from '@presentation/components/controls/icon-button';
import { LiveBanner } from '@presentation/components/cooks/live-banner';
import { useCookActions } from '@presentation/components/cooks/use-cook-actions';
import { useGrillName } from '@presentation/components/cooks/use-grill-name';
import { Footer } from '@presentation/components/layout/footer';
import { Screen } from '@presentation/components/layout/screen';
import { ScrollContent } from '@presentation/components/layout/scroll-content';
import { PhotoStrip } from '@presentation/components/photos/photo-strip';
import { RemindMe } from '@presentation/components/reminders/remind-me';
import { texts } from '@presentation/i18n';

import { CookDetails } from './cook-details';
import { LatestReadings } from './latest-readings';
import { type CookViewProps, useHeaderActions } from '../hooks/use-header-actions';

export function LiveCook({ cook, onDelete }: CookViewProps): ReactElement {
  const actions = useHeaderActions({ cook, onDelete });
  const grillName = useGrillName(cook.grillId);
  const { completeCookNow } = useCookActions();

  return (
    <Screen
      leadingButton="back"
      actions={actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    >
      <ScrollContent>
        <LiveBanner
          size="large"
          overline={`${texts.cooks.statuses.in_progress} · ${grillName}`}
          title={cook.title}
          startAt={getCookInstant(cook)}
        />
        <LatestReadings entries={[]} targetTempC={cook.targetTempC} />
        <RemindMe cookId={cook.id} />
        <PhotoStrip photoIds={cook.photoIds} />
        <CookDetails cook={cook} />
      </ScrollContent>
      <Footer
        buttons={[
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
