import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { Text } from '@presentation/components/text/text';
import type { FontWeight } from '@presentation/theme/typography';

import { convertToPoints } from '../card-layout';

interface CardTextStyle {
  sizePx: number;
  weight: FontWeight;
  /** A multiple of the size. */
  lineHeight: number;
  /** A multiple of the size. */
  letterSpacing: number;
  textTransform?: TextStyle['textTransform'];
}

const VARIANTS: Record<'title' | 'figure' | 'brand' | 'subtitle' | 'overline', CardTextStyle> = {
  title: { sizePx: 108, weight: 800, lineHeight: 1.14, letterSpacing: -0.02 },
  figure: { sizePx: 62, weight: 800, lineHeight: 1.2, letterSpacing: -0.015 },
  brand: { sizePx: 36, weight: 800, lineHeight: 1.3, letterSpacing: 0 },
  subtitle: { sizePx: 38, weight: 600, lineHeight: 1.3, letterSpacing: 0 },
  overline: {
    sizePx: 29,
    weight: 700,
    lineHeight: 1.4,
    letterSpacing: 0.11,
    textTransform: 'uppercase',
  },
};

interface CardTextProps {
  variant: keyof typeof VARIANTS;
  color: string;
  /** Replaces the size of `variant`. */
  sizePx?: number;
  numberOfLines?: number;
  children: string;
}

/** Text that is part of an image, and so ignores the user's text size. */
export function CardText({
  variant,
  color,
  sizePx,
  numberOfLines = 1,
  children,
}: CardTextProps): ReactElement {
  const {
    weight,
    lineHeight,
    letterSpacing,
    textTransform,
    sizePx: defaultSizePx,
  } = VARIANTS[variant];
  const fontSize = convertToPoints(sizePx ?? defaultSizePx);
  return (
    <Text
      weight={weight}
      maxScale={1}
      numberOfLines={numberOfLines}
      style={{
        color,
        fontSize,
        lineHeight: fontSize * lineHeight,
        letterSpacing: fontSize * letterSpacing,
        textTransform,
      }}
    >
      {children}
    </Text>
  );
}
