import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { listStepTexts } from '@domain/recipes/recipe-content';
import { Card } from '@presentation/components/layout/card';
import { Column } from '@presentation/components/layout/stacks';
import { StepBadge } from '@presentation/components/recipes/step-badge';
import { SectionHeader } from '@presentation/components/text/section-header';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';

export function StepList({ recipe }: { recipe: Recipe }): ReactElement | null {
  const stepTexts = listStepTexts(recipe);
  if (stepTexts.length === 0) return null;

  return (
    <>
      <SectionHeader title={texts.recipes.steps} detail={String(stepTexts.length)} />
      <Column role="list" gap="sm">
        {stepTexts.map((text, index) => (
          <Card
            key={index}
            accessible
            role="listitem"
            aria-label={`${texts.recipes.stepLabel(index + 1)}: ${text}`}
            style={styles.step}
          >
            <StepBadge stepNumber={index + 1} />
            <Text style={styles.text}>{text}</Text>
          </Card>
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md, padding: 14 },
  text: { flex: 1, paddingTop: 2 },
});
