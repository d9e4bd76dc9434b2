import type { ReactElement } from 'react';

import { selectSortedGrills } from '@application/logbook/logbook-selectors';
import { PickerField } from '@presentation/components/forms/picker-field';
import { useLogbook } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';

interface GrillFieldProps {
  value: string | null;
  error: string | undefined;
  onChange: (grillId: string | null) => void;
}

export function GrillField(fieldProps: GrillFieldProps): ReactElement {
  const navigation = useAppNavigation();
  const grills = useLogbook(selectSortedGrills);
  const { label, placeholder, add } = texts.cookForm.grill;

  return (
    <PickerField
      {...fieldProps}
      isRequired
      label={label}
      // The placeholder also shows for a value that is not among the options.
      placeholder={fieldProps.value === null ? placeholder : texts.cooks.deletedGrill}
      options={grills.map(({ id, name }) => ({ value: id, label: name }))}
      addAction={{ label: add, onPress: () => navigation.navigate('GrillForm', {}) }}
    />
  );
}
