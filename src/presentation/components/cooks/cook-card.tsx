import type { ReactElement } from 'react';

import type { Cook } from '@domain/cooks/cook';
import { getCookInstant } from '@domain/cooks/cook-times';
import { Pressable } from '@presentation/components/controls/pressable';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';

import { CookSummary, getCookTimeText } from './cook-summary';
import { useGrillName } from './use-grill-name';

interface CookCardProps {
  cook: Cook;
  /** For a list without month headers. */
  showsYear?: boolean;
  isDisabled?: boolean;
  /** Offers the swipe's action to screen readers. */
  onComplete?: (() => void) | undefined;
}

const COMPLETE_ACTIONS = [{ name: 'complete', label: texts.cooks.complete }];

export function CookCard({
  cook,
  showsYear = false,
  isDisabled = false,
  onComplete,
}: CookCardProps): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const grillName = useGrillName(cook.grillId);
  const formatDate = showsYear ? formatters.formatDate : formatters.formatDay;
  const dateText = formatDate(getCookInstant(cook));
  const labelParts = [
    cook.title,
    texts.cooks.statuses[cook.status],
    grillName,
    dateText,
    getCookTimeText(cook, formatters),
    cook.rating === null ? '' : texts.cooks.starCount(cook.rating),
  ];

  return (
    <Pressable
      role="button"
      label={labelParts.filter((part) => part !== '').join(', ')}
      feedback="scale"
      disabled={isDisabled}
      accessibilityActions={onComplete === undefined ? undefined : COMPLETE_ACTIONS}
      onAccessibilityAction={onComplete}
      onPress={() => navigation.navigate('CookDetail', { cookId: cook.id })}
    >
      <CookSummary cook={cook} subtitle={grillName} dateText={dateText} />
    </Pressable>
  );
}
