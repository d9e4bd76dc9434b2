import type { ReactElement } from 'react';

import type { Cook } from '@domain/cooks/cook';
import { groupCooksByMonth, type MonthSection } from '@domain/cooks/cook-sections';
import { getCookTotals } from '@domain/stats/month-stats';
import { CookCard } from '@presentation/components/cooks/cook-card';
import { CardList } from '@presentation/components/layout/card-list';
import { SectionHeader } from '@presentation/components/text/section-header';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

import { SwipeableCookCard } from './swipeable-cook-card';

/** A cook is its own row, so an unchanged cook keeps its identity and does not render again. */
type CookListRow = MonthSection | Cook;

function MonthHeader({ section }: { section: MonthSection }): ReactElement {
  const { formatMonth, formatTotalDuration } = useFormatters();
  const { totalMinutes } = getCookTotals(section.cooks);
  const countText = texts.cooks.cookCount(section.cooks.length);
  const detail =
    totalMinutes > 0 ? `${countText} · ${formatTotalDuration(totalMinutes)}` : countText;
  return <SectionHeader title={formatMonth(section.monthStart)} detail={detail} />;
}

function renderRow({ item }: { item: CookListRow }): ReactElement {
  if ('monthStart' in item) return <MonthHeader section={item} />;
  if (item.status === 'completed') return <CookCard cook={item} />;
  // The key stops a recycled row from inheriting another cook's open swipe.
  return <SwipeableCookCard key={item.id} cook={item} />;
}

function getRowKey(row: CookListRow): string {
  return 'monthStart' in row ? row.monthStart : row.id;
}

function getRowType(row: CookListRow): string {
  return 'monthStart' in row ? 'month' : row.status;
}

interface CookListProps {
  /** Newest first. */
  cooks: readonly Cook[];
  header?: ReactElement;
  scrollResetKey?: unknown;
}

function MonthSectionList({ cooks, header, scrollResetKey }: CookListProps): ReactElement {
  const rows = groupCooksByMonth(cooks).flatMap((section) => [section, ...section.cooks]);
  return (
    <CardList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      ListHeaderComponent={header}
      scrollResetKey={scrollResetKey}
    />
  );
}

export function CookList(props: CookListProps): ReactElement {
  // Months are local, so another time zone needs new sections.
  return <MonthSectionList key={useFormatters().timeZone} {...props} />;
}
