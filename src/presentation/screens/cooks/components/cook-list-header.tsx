import { type ReactElement, useState } from 'react';

import { selectCooksInProgress } from '@application/logbook/logbook-selectors';
import type { Cook } from '@domain/cooks/cook';
import { getCookInstant } from '@domain/cooks/cook-times';
import { Pressable } from '@presentation/components/controls/pressable';
import { LiveBanner } from '@presentation/components/cooks/live-banner';
import { useCookActions } from '@presentation/components/cooks/use-cook-actions';
import { Notice } from '@presentation/components/feedback/notice';
import { Column } from '@presentation/components/layout/stacks';
import { useLogbook } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/metrics';

function NowCookingBanner({ cook }: { cook: Cook }): ReactElement {
  const navigation = useAppNavigation();
  const { formatTemperature } = useFormatters();
  const { nowCooking, target } = texts.cooks;

  return (
    <Pressable
      role="button"
      label={`${nowCooking}: ${cook.title}`}
      feedback="scale"
      onPress={() => navigation.navigate('CookDetail', { cookId: cook.id })}
      style={{ marginBottom: SPACING.sm }}
    >
      <LiveBanner
        size="regular"
        overline={nowCooking}
        title={cook.title}
        startAt={getCookInstant(cook)}
        trailingText={
          cook.targetTempC === null ? undefined : target(formatTemperature(cook.targetTempC))
        }
      />
    </Pressable>
  );
}

function DamageNotice(): ReactElement | null {
  const damagedShardCount = useLogbook((state) => state.storageStatus.damagedShardCount);
  const [dismissedCount, setDismissedCount] = useState(0);
  if (damagedShardCount <= dismissedCount) return null;
  return (
    <Notice
      tone="danger"
      icon="warning"
      {...texts.cooks.damage}
      action={{ label: texts.common.ok, onPress: () => setDismissedCount(damagedShardCount) }}
    />
  );
}

/** What needs attention above the list: damaged storage and the cooks in progress. */
export function CookListHeader(): ReactElement {
  const [currentCook, ...earlierCooks] = useLogbook(selectCooksInProgress);
  const { completeCookNow } = useCookActions();
  const { title, message, action } = texts.cooks.secondCook;

  return (
    <Column gap="sm">
      <DamageNotice />
      {earlierCooks.map((cook) => (
        <Notice
          key={cook.id}
          icon="flame"
          title={title}
          message={message(cook.title)}
          action={{ label: action, onPress: () => completeCookNow(cook) }}
        />
      ))}
      {currentCook !== undefined && <NowCookingBanner cook={currentCook} />}
    </Column>
  );
}
