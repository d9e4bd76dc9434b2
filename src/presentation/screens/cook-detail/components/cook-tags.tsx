import type { ReactElement } from 'react';

import type { Cook } from '@domain/cooks/cook';
import { PROTEIN_ART } from '@presentation/components/art/food-art';
import { Row } from '@presentation/components/layout/stacks';
import { Tag } from '@presentation/components/text/tag';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

export function hasTags({ proteins, technique, weightKg }: Cook): boolean {
  return proteins.length > 0 || technique !== null || weightKg !== null;
}

export function CookTags({ cook }: { cook: Cook }): ReactElement | null {
  const { formatWeight } = useFormatters();
  if (!hasTags(cook)) return null;
  return (
    <Row isWrapping>
      {cook.proteins.map((protein) => (
        <Tag key={protein} label={texts.cooks.proteins[protein]} icon={PROTEIN_ART[protein].icon} />
      ))}
      {cook.technique !== null && <Tag label={texts.cooks.techniques[cook.technique]} />}
      {cook.weightKg !== null && <Tag label={formatWeight(cook.weightKg)} />}
    </Row>
  );
}
