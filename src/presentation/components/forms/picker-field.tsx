import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { matchesQuery } from '@domain/search/search-text';
import type { Option } from '@presentation/components/controls/option';
import { OptionRow } from '@presentation/components/controls/option-row';
import { SearchField } from '@presentation/components/controls/search-field';
import { getSheetSurfaceStyle, SheetHeader } from '@presentation/components/overlays/sheet-header';
import { useOverlays } from '@presentation/components/overlays/use-overlays';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { GUTTER, SPACING } from '@presentation/theme/metrics';
import { createStylesHook, useColors } from '@presentation/theme/use-theme';

import { FieldFrame, type FieldProps } from './field-frame';
import { SelectBox } from './select-box';

interface PickerFieldProps<Value extends string> extends FieldProps {
  placeholder: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** A required value has no clear button. */
  isRequired?: boolean;
  isSearchable?: boolean;
  /** An option that every search keeps, such as "Other". */
  fallbackValue?: Value;
  /** A last row that creates an option. */
  addAction?: { label: string; onPress: () => void };
}

const MAX_HEIGHT_RATIO = 0.88;

/** A dropdown whose list opens at the bottom of the screen, within reach of the thumb. */
export function PickerField<Value extends string>({
  placeholder,
  options,
  value,
  onChange,
  isRequired = false,
  isSearchable = false,
  fallbackValue,
  addAction,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // In points: Yoga resolves a percentage against the space below the field, not the screen.
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_RATIO;
  const { chooseOption } = useOverlays();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [query, setQuery] = useState('');

  // Dropdown writes an index into each item, so it receives copies.
  const visibleOptions = options
    .filter((option) => option.value === fallbackValue || matchesQuery(option.label, query))
    .map((option) => ({ ...option }));

  function openList(): void {
    Keyboard.dismiss();
    setQuery('');
    dropdownRef.current?.open();
  }

  function closeList(): void {
    dropdownRef.current?.close();
  }

  function selectOption(option: Option<Value>): void {
    closeList();
    onChange(option.value);
  }

  function addOption(): void {
    closeList();
    addAction?.onPress();
  }

  // VoiceOver reads the library's list as one element, so its double tap opens a plain menu.
  async function chooseFromMenu(): Promise<void> {
    const addOptions = addAction === undefined ? [] : [{ value: null, label: addAction.label }];
    const choice = await chooseOption<Value | null>({
      title: fieldProps.label,
      options: [...options, ...addOptions],
    });
    if (choice === null) addOption();
    else if (choice !== undefined) onChange(choice);
  }

  const listHeader = (
    <View>
      <SheetHeader title={fieldProps.label} onClose={closeList} />
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={texts.common.fields.search}
            value={query}
            onChange={setQuery}
          />
        </View>
      )}
    </View>
  );

  const listFooter = (
    <View style={{ paddingBottom: insets.bottom + SPACING.md }}>
      {query !== '' && !options.some((option) => matchesQuery(option.label, query)) && (
        <Text color="textMuted" style={styles.noMatches}>
          {texts.common.fields.noMatches}
        </Text>
      )}
      {addAction !== undefined && (
        <OptionRow icon="add-circle-outline" label={addAction.label} onPress={addOption} />
      )}
    </View>
  );

  return (
    <FieldFrame {...fieldProps}>
      <Dropdown
        ref={dropdownRef}
        data={visibleOptions}
        labelField="label"
        valueField="value"
        onChange={selectOption}
        renderLeftIcon={() => (
          <SelectBox
            label={fieldProps.label}
            valueText={options.find((option) => option.value === value)?.label}
            placeholder={placeholder}
            icon="chevron-down"
            hasError={fieldProps.error !== undefined}
            onPress={openList}
            onClear={isRequired ? undefined : () => onChange(null)}
            onAccessibilityTap={() => void chooseFromMenu()}
          />
        )}
        selectedTextProps={{ style: styles.hidden }}
        renderRightIcon={() => null}
        search
        renderInputSearch={() => listHeader}
        renderItem={(option: Option<Value>) => (
          <OptionRow
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        )}
        flatListProps={{
          accessibilityLabel: fieldProps.label,
          contentContainerStyle: styles.list,
          initialNumToRender: 14,
          keyboardDismissMode: 'on-drag',
          ListFooterComponent: listFooter,
        }}
        dropdownPosition="bottom"
        autoScroll={false}
        activeColor="transparent"
        backgroundColor={colors.backdrop}
        // A fixed height keeps the matches above the keyboard.
        containerStyle={[styles.sheet, { maxHeight }, isSearchable && { height: maxHeight }]}
      />
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  hidden: { display: 'none' },
  sheet: {
    ...getSheetSurfaceStyle(colors),
    position: 'absolute',
    bottom: 0,
    left: 'auto',
  },
  search: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.xs },
  noMatches: { padding: SPACING.md },
}));
