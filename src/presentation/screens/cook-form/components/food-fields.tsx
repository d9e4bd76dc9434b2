import type { ReactElement } from 'react';

import { type Protein, PROTEINS, TECHNIQUES } from '@domain/cooks/cook';
import type { SimilarityCriteria } from '@domain/planning/similar-cooks';
import { PROTEIN_ART, TECHNIQUE_ART } from '@presentation/components/art/food-art';
import { Chip } from '@presentation/components/controls/chip';
import { useSimilarCooksText } from '@presentation/components/cooks/use-similar-cooks-text';
import { FieldRow } from '@presentation/components/forms/field-row';
import { PickerField } from '@presentation/components/forms/picker-field';
import { TextField } from '@presentation/components/forms/text-field';
import type { Form } from '@presentation/components/forms/use-form';
import { Row } from '@presentation/components/layout/stacks';
import { SectionHeader } from '@presentation/components/text/section-header';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';

import type { CookValues } from '../cook-values';
import { FieldHint } from './field-hint';

const TECHNIQUE_OPTIONS = TECHNIQUES.map((value) => ({
  value,
  label: texts.cooks.techniques[value],
  icon: TECHNIQUE_ART[value].icon,
}));

interface FoodFieldsProps {
  form: Form<CookValues>;
  criteria: SimilarityCriteria;
}

export function FoodFields({ form, criteria }: FoodFieldsProps): ReactElement {
  const { weightUnit } = useFormatters();
  const similarCooksText = useSimilarCooksText(criteria);
  const { food, proteins: proteinsLabel, technique, weight, wood } = texts.cookForm;

  function toggleProtein(protein: Protein): void {
    form.setValues(({ proteins }) => ({
      proteins: proteins.includes(protein)
        ? proteins.filter((otherProtein) => otherProtein !== protein)
        : [...proteins, protein],
    }));
  }

  return (
    <>
      <SectionHeader title={food} detail={texts.common.optional} />
      <Row isWrapping role="group" aria-label={proteinsLabel}>
        {PROTEINS.map((protein) => (
          <Chip
            key={protein}
            role="checkbox"
            label={texts.cooks.proteins[protein]}
            icon={PROTEIN_ART[protein].icon}
            isSelected={form.values.proteins.includes(protein)}
            onPress={() => toggleProtein(protein)}
          />
        ))}
      </Row>
      <PickerField {...form.bindField('technique')} {...technique} options={TECHNIQUE_OPTIONS} />
      <FieldRow>
        <TextField
          {...form.bindField('weightKg')}
          label={weight}
          keyboard="decimal"
          suffix={weightUnit}
        />
        <TextField {...form.bindField('wood')} {...wood} />
      </FieldRow>
      <FieldHint text={similarCooksText} />
    </>
  );
}
