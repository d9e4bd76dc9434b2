import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Sortable from 'react-native-sortables';

import { MAX_STEP_COUNT } from '@domain/recipes/recipe';
import { Button } from '@presentation/components/controls/button';
import { FormContext } from '@presentation/components/forms/form-context';
import type { Form } from '@presentation/components/forms/use-form';
import { Column } from '@presentation/components/layout/stacks';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { SectionHeader } from '@presentation/components/text/section-header';
import { useApplication } from '@presentation/hooks/use-application';
import { useRequiredContext } from '@presentation/hooks/use-required-context';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';

import type { RecipeValues, StepValues } from '../recipe-values';
import { StepEditorContext, StepRow } from './step-row';

export function StepFields({ form }: { form: Form<RecipeValues> }): ReactElement {
  const { idGenerator, haptics } = useApplication().services;
  const { showToast } = useOverlays();
  const { scrollRef } = useRequiredContext(FormContext);
  const [addedKey, setAddedKey] = useState<string>();
  const { setValues } = form;
  const rows = form.values.steps;
  const labels = texts.recipes.form;

  function addRow(): void {
    if (rows.length >= MAX_STEP_COUNT) {
      showToast({ message: labels.stepLimit(MAX_STEP_COUNT), tone: 'info' });
      return;
    }
    const key = idGenerator.createId();
    setAddedKey(key);
    setValues({ steps: [...rows, { key, text: '' }] });
  }

  function replaceRow(changedRow: StepValues): void {
    setValues(({ steps }) => ({
      steps: steps.map((row) => (row.key === changedRow.key ? changedRow : row)),
    }));
  }

  function removeRow(key: string): void {
    setValues(({ steps }) => ({ steps: steps.filter((row) => row.key !== key) }));
  }

  function moveRow(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    const steps = [...rows];
    steps.splice(toIndex, 0, ...steps.splice(fromIndex, 1));
    setValues({ steps });
    AccessibilityInfo.announceForAccessibility(labels.stepMoved(toIndex + 1, steps.length));
  }

  return (
    <>
      <SectionHeader
        title={texts.recipes.steps}
        detail={rows.length > 1 ? labels.reorderHint : texts.common.optional}
      />
      <Column gap="sm">
        <StepEditorContext
          value={{
            rows,
            addedKey,
            getError: (index) => form.getError(`steps.${index}.text`),
            onChange: replaceRow,
            onMove: moveRow,
            onRemove: removeRow,
          }}
        >
          <Sortable.Grid
            customHandle
            data={rows}
            scrollableRef={scrollRef}
            rowGap={SPACING.sm}
            overDrag="vertical"
            dragActivationDelay={0}
            enableActiveItemSnap={false}
            activeItemScale={1.02}
            inactiveItemOpacity={0.7}
            onDragStart={haptics.playSelection}
            onDragEnd={({ fromIndex, toIndex }) => moveRow(fromIndex, toIndex)}
            renderItem={({ item }) => <StepRow rowKey={item.key} />}
          />
        </StepEditorContext>
        <Button variant="secondary" icon="add" label={labels.addStep} onPress={addRow} />
      </Column>
    </>
  );
}
