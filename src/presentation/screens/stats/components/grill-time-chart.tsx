import type { ReactElement } from 'react';

import type { GrillTime } from '@domain/stats/month-report';
import type { IconName } from '@presentation/components/art/icon';
import { SectionHeader } from '@presentation/components/text/section-header';
import { useLogbook } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

import { BarChart } from './bar-chart';

const GRILL_ICON: IconName = { material: 'grill' };

interface GrillTimeChartProps {
  grillTimes: GrillTime[];
  monthTitle: string;
}

export function GrillTimeChart({ grillTimes, monthTitle }: GrillTimeChartProps): ReactElement {
  const { formatTotalDuration } = useFormatters();
  const grills = useLogbook((state) => state.grills);
  const rows = grillTimes.map(({ grillId, totalMinutes }) => ({
    key: grillId,
    icon: GRILL_ICON,
    label: grills.get(grillId)?.name ?? texts.cooks.deletedGrill,
    value: totalMinutes,
    valueText: formatTotalDuration(totalMinutes),
  }));

  return (
    <>
      <SectionHeader title={texts.stats.grillTimes} detail={monthTitle} />
      <BarChart title={texts.stats.grillTimes} rows={rows} isStacked />
    </>
  );
}
