import type { ReactElement } from 'react';

import type { ProteinCount } from '@domain/stats/month-report';
import { PROTEIN_ART } from '@presentation/components/art/food-art';
import { Card } from '@presentation/components/layout/card';
import { SectionHeader } from '@presentation/components/text/section-header';
import { Text } from '@presentation/components/text/text';
import { useIsLargeText } from '@presentation/hooks/use-font-scale';
import { texts } from '@presentation/i18n';

import { BarChart } from './bar-chart';

export function ProteinChart({ proteinCounts }: { proteinCounts: ProteinCount[] }): ReactElement {
  const isLargeText = useIsLargeText();
  const rows = proteinCounts.map(({ protein, cookCount }) => ({
    key: protein,
    icon: PROTEIN_ART[protein].icon,
    label: texts.cooks.proteins[protein],
    value: cookCount,
    valueText: String(cookCount),
  }));

  return (
    <>
      <SectionHeader title={texts.stats.proteins} />
      {rows.length > 0 ? (
        <BarChart title={texts.stats.proteins} rows={rows} isStacked={isLargeText} />
      ) : (
        <Card>
          <Text color="textMuted">{texts.stats.noProteins}</Text>
        </Card>
      )}
    </>
  );
}
