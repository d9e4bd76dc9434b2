/* eslint-disable no-restricted-imports -- This file defines the themed replacement. */
import { type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FontScaleContext } from '@presentation/hooks/use-font-scale';
import type { ColorName } from '@presentation/theme/colors';
import {
  FONT_FAMILIES,
  type FontWeight,
  getTextVariantStyle,
  MAX_FONT_SCALE,
  type TextVariant,
} from '@presentation/theme/typography';
import { useColors } from '@presentation/theme/use-theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Limits the user's text size; 1 turns scaling off. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  maxScale,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const variantStyle = getTextVariantStyle(variant);
  const scaleLimit = maxScale ?? variantStyle.maxScale ?? MAX_FONT_SCALE;
  const scale = Math.min(use(FontScaleContext), scaleLimit);

  return (
    <NativeText
      {...props}
      allowFontScaling={scaleLimit > 1}
      maxFontSizeMultiplier={scaleLimit}
      style={[
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[weight ?? variantStyle.weight],
          fontSize: variantStyle.size * scale,
          lineHeight: variantStyle.lineHeight * scale,
          textAlign: align,
        },
        variantStyle.style,
        style,
      ]}
    />
  );
}
