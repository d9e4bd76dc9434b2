import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { selectSortedGrills } from '@application/logbook/logbook-selectors';
import { COOK_STATUSES, PROTEINS, TECHNIQUES } from '@domain/cooks/cook';
import type { CookFilters } from '@domain/cooks/cook-search';
import { Chip } from '@presentation/components/controls/chip';
import { createOptions, type Option } from '@presentation/components/controls/option';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { useLogbook } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';
import { COLUMN_STYLE, GUTTER, SPACING } from '@presentation/theme/metrics';

interface CookFilterChipsProps {
  filters: CookFilters;
  onChange: (changes: Partial<CookFilters>) => void;
}

interface FilterChipProps<Name extends keyof CookFilters> extends CookFilterChipsProps {
  name: Name;
  options: Option<CookFilters[Name]>[];
}

const PROTEIN_OPTIONS = createOptions(PROTEINS, texts.cooks.proteins);
const TECHNIQUE_OPTIONS = createOptions(TECHNIQUES, texts.cooks.techniques);
const STATUS_OPTIONS = createOptions(COOK_STATUSES, texts.cooks.statuses);
const RATING_OPTIONS = [5, 4, 3, 2, 1].map((value) => ({
  value,
  label: texts.cooks.search.minRating(value),
}));

function FilterChip<Name extends keyof CookFilters>({
  name,
  options,
  filters,
  onChange,
}: FilterChipProps<Name>): ReactElement {
  const { chooseOption } = useOverlays();
  const title = texts.cooks.search.filters[name];
  const selectedValue = filters[name];
  const selectedOption = options.find((option) => option.value === selectedValue);

  async function chooseValue(): Promise<void> {
    const value = await chooseOption<CookFilters[Name] | null>({
      title,
      selectedValue,
      options: [{ value: null, label: texts.cooks.search.anyOption }, ...options],
    });
    if (value !== undefined) onChange({ [name]: value });
  }

  return (
    <Chip
      label={selectedOption?.label ?? title}
      trailingIcon="chevron-down"
      isSelected={selectedOption !== undefined}
      onPress={chooseValue}
    />
  );
}

export function CookFilterChips(props: CookFilterChipsProps): ReactElement {
  const grills = useLogbook(selectSortedGrills);
  const grillOptions = grills.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <FilterChip {...props} name="protein" options={PROTEIN_OPTIONS} />
      <FilterChip {...props} name="technique" options={TECHNIQUE_OPTIONS} />
      <FilterChip {...props} name="grillId" options={grillOptions} />
      <FilterChip {...props} name="status" options={STATUS_OPTIONS} />
      <FilterChip {...props} name="minRating" options={RATING_OPTIONS} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { ...COLUMN_STYLE, flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
