import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BRANDS, OTHER_BRAND_ID } from '@domain/grills/brands';
import { FUELS, GRILL_TYPES } from '@domain/grills/grill';
import { GrillIllustration } from '@presentation/components/art/grill-illustration';
import { createOptions } from '@presentation/components/controls/option';
import { SegmentedControl } from '@presentation/components/controls/segmented-control';
import { DateField } from '@presentation/components/forms/date-field';
import { FieldFrame } from '@presentation/components/forms/field-frame';
import { FieldRow } from '@presentation/components/forms/field-row';
import { PickerField } from '@presentation/components/forms/picker-field';
import { TextField } from '@presentation/components/forms/text-field';
import type { Form } from '@presentation/components/forms/use-form';
import { SectionHeader } from '@presentation/components/text/section-header';
import { texts } from '@presentation/i18n';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import type { GrillFormValues } from '../grill-form-schema';

const labels = texts.grills.form;

const BRAND_OPTIONS = [
  ...BRANDS.map(({ id, name }) => ({ value: id, label: name })),
  { value: OTHER_BRAND_ID, label: texts.grills.otherBrand },
];
const TYPE_OPTIONS = createOptions(GRILL_TYPES, texts.grills.types);
const FUEL_OPTIONS = createOptions(FUELS, texts.grills.fuels);
const PORTABLE_OPTIONS = createOptions(['yes', 'no'], labels.portableOptions);

interface PortableFieldProps {
  value: boolean | null;
  onChange: (value: boolean | null) => void;
}

/** Pressing the selected answer clears it. */
function PortableField({ value, onChange }: PortableFieldProps): ReactElement {
  const selectedAnswer = value ? 'yes' : 'no';
  const answer = value === null ? null : selectedAnswer;
  return (
    <FieldFrame label={labels.portable}>
      <SegmentedControl
        label={labels.portable}
        options={PORTABLE_OPTIONS}
        value={answer}
        onChange={(nextAnswer) => onChange(nextAnswer === answer ? null : nextAnswer === 'yes')}
      />
    </FieldFrame>
  );
}

export function GrillFields({ form }: { form: Form<GrillFormValues> }): ReactElement {
  const styles = useStyles();
  const { bindField } = form;

  return (
    <>
      <View style={styles.illustration}>
        <GrillIllustration type={form.values.type} size={96} />
      </View>
      <TextField label={labels.name} placeholder={labels.namePlaceholder} {...bindField('name')} />
      <SectionHeader title={labels.details} detail={texts.common.optional} />
      <PickerField
        isSearchable
        label={labels.brand}
        placeholder={labels.brandPlaceholder}
        options={BRAND_OPTIONS}
        fallbackValue={OTHER_BRAND_ID}
        {...bindField('brandId')}
      />
      <PickerField
        label={labels.type}
        placeholder={labels.typePlaceholder}
        options={TYPE_OPTIONS}
        {...bindField('type')}
      />
      <PickerField
        label={labels.fuel}
        placeholder={labels.fuelPlaceholder}
        options={FUEL_OPTIONS}
        {...bindField('fuel')}
      />
      <FieldRow>
        <TextField
          label={labels.area}
          keyboard="decimal"
          suffix={labels.areaUnit}
          {...bindField('areaCm2')}
        />
        <TextField label={labels.burners} keyboard="integer" {...bindField('burners')} />
      </FieldRow>
      <PortableField {...bindField('portable')} />
      <DateField mode="date" label={labels.purchaseDate} {...bindField('purchaseDate')} />
      <TextField
        multiline
        label={labels.notes}
        placeholder={labels.notesPlaceholder}
        {...bindField('notes')}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  illustration: {
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADII.banner,
    backgroundColor: colors.illustrationTint,
  },
}));
