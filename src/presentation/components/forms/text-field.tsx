import { type ReactElement, useState } from 'react';
import { type KeyboardTypeOptions, Platform, StyleSheet, View } from 'react-native';

import { Text } from '@presentation/components/text/text';
import { TextInput, type TextInputProps } from '@presentation/components/text/text-input';
import { CONTROL_SIZES, SPACING } from '@presentation/theme/metrics';
import { useColors } from '@presentation/theme/use-theme';

import { FieldFrame, type FieldProps, getInputBoxStyle } from './field-frame';

const IS_IOS = Platform.OS === 'ios';

// iOS's decimal pad has neither a minus nor a slash, and Android's numeric pad has no slash.
const KEYBOARD_TYPES = {
  text: 'default',
  integer: 'number-pad',
  decimal: 'decimal-pad',
  signed: IS_IOS ? 'numbers-and-punctuation' : 'numeric',
  fraction: IS_IOS ? 'numbers-and-punctuation' : 'default',
} satisfies Record<string, KeyboardTypeOptions>;

type InputOptions = Pick<
  TextInputProps,
  | 'placeholder'
  | 'multiline'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'onSubmitEditing'
  | 'variant'
  | 'ref'
>;

interface TextFieldProps extends FieldProps, InputOptions {
  value: string;
  onChange: (value: string) => void;
  keyboard?: keyof typeof KEYBOARD_TYPES;
  /** A unit after the value. */
  suffix?: string;
}

export function TextField({
  label,
  error,
  isLabelHidden,
  style,
  value,
  onChange,
  keyboard = 'text',
  suffix,
  ...inputOptions
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  const focusStyle = isFocused && !hasError && { borderColor: colors.primary };

  return (
    <FieldFrame label={label} error={error} isLabelHidden={isLabelHidden} style={style}>
      <View style={[getInputBoxStyle(colors, hasError), focusStyle]}>
        <TextInput
          label={label}
          accessibilityHint={error ?? suffix}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardType={KEYBOARD_TYPES[keyboard]}
          autoCorrect={keyboard === 'text'}
          {...inputOptions}
          style={[
            styles.input,
            inputOptions.multiline && styles.multiline,
            suffix !== undefined && styles.beforeSuffix,
          ]}
        />
        {suffix !== undefined && (
          <Text aria-hidden color="textMuted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: CONTROL_SIZES.field - 2, paddingHorizontal: 14, paddingVertical: SPACING.sm },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  beforeSuffix: { paddingRight: SPACING.xs },
  suffix: { paddingRight: SPACING.md },
});
