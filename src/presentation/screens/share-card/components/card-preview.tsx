import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CARD_SIZES_PX, type CardFormat } from '@domain/share/card-design';
import { texts } from '@presentation/i18n';
import { RADII } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { convertToPoints } from '../card-layout';
import type { CardContent } from '../hooks/use-card-content';

function createSummary({ title, overline, subtitle, figures }: CardContent): string {
  const figureTexts = figures.map(({ label, value }) => `${label} ${value}`);
  return [title, overline, subtitle, ...figureTexts].filter((part) => part !== '').join(', ');
}

interface CardPreviewProps {
  content: CardContent;
  format: CardFormat;
  /** The card at its full size. */
  children: ReactNode;
}

/** Scales the card to fit and rounds it. A capture ignores both, since they apply to its parents. */
export function CardPreview({ content, format, children }: CardPreviewProps): ReactElement {
  const styles = useStyles();
  const [available, setAvailable] = useState({ width: 0, height: 0 });
  const width = convertToPoints(CARD_SIZES_PX[format].width);
  const height = convertToPoints(CARD_SIZES_PX[format].height);
  const scale = Math.min(available.width / width, available.height / height);

  return (
    <View
      accessible
      role="img"
      aria-label={texts.share.preview(createSummary(content))}
      onLayout={({ nativeEvent }) => setAvailable(nativeEvent.layout)}
      style={styles.area}
    >
      <View style={[styles.frame, { width: width * scale, height: height * scale }]}>
        {/* A scale of 0 is a singular matrix, so the empty frame hides the card until it is measured. */}
        <View style={[styles.card, { width, height }, scale > 0 && { transform: [{ scale }] }]}>
          {children}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  area: { flexGrow: 1, minHeight: 240, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    borderRadius: RADII.card,
    overflow: 'hidden',
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border,
  },
  card: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
}));
