/* eslint-disable no-restricted-imports -- This file defines the themed replacement. */
import { type ComponentProps, type ReactElement, use } from 'react';
import { Platform, TextInput as NativeTextInput } from 'react-native';

import { FontScaleContext } from '@presentation/hooks/use-font-scale';
import {
  FONT_FAMILIES,
  getTextVariantStyle,
  MAX_FONT_SCALE,
  type TextVariant,
} from '@presentation/theme/typography';
import { useColors } from '@presentation/theme/use-theme';

export type TextInputProps = ComponentProps<typeof NativeTextInput> & {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
};

/** An input without a border, which fills the row that frames it and shows its focus. */
export function TextInput({
  label,
  variant = 'body',
  style,
  ...props
}: TextInputProps): ReactElement {
  const colors = useColors();
  const { size, weight, maxScale = MAX_FONT_SCALE } = getTextVariantStyle(variant);
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      // iOS ignores cursorColor. On Android selectionColor is an opaque highlight behind the text.
      selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={[
        {
          flex: 1,
          minWidth: 0,
          outlineStyle: 'solid',
          outlineWidth: 0,
          color: colors.text,
          fontFamily: FONT_FAMILIES[weight],
          fontSize: size * Math.min(use(FontScaleContext), maxScale),
        },
        style,
      ]}
    />
  );
}
