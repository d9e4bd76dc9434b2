import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mark } from '@presentation/components/art/mark';
import { texts } from '@presentation/i18n';

import { CardText } from './card-text';
import { convertToPoints, getTitleLayout } from '../card-layout';
import type { CardPalette } from '../card-palettes';
import type { CardContent } from '../hooks/use-card-content';

interface CardDetailsProps {
  content: CardContent;
  palette: CardPalette;
}

/** The text of the card. Its line limits keep it below `TEXT_AREA_START` in both formats. */
export function CardDetails({
  content,
  palette: { text, accent },
}: CardDetailsProps): ReactElement {
  const { overline, title, subtitle, figures } = content;
  return (
    <View style={{ gap: convertToPoints(30) }}>
      <View style={{ gap: convertToPoints(8) }}>
        {overline !== '' && (
          <CardText variant="overline" color={accent} numberOfLines={2}>
            {overline}
          </CardText>
        )}
        <CardText variant="title" color={text} {...getTitleLayout(title)}>
          {title}
        </CardText>
        <CardText variant="subtitle" color={text} numberOfLines={2}>
          {subtitle}
        </CardText>
      </View>
      <View style={[styles.rule, { height: convertToPoints(3), backgroundColor: text }]} />
      <View style={[styles.row, { gap: convertToPoints(54) }]}>
        {figures.map(({ label, value }) => (
          <View key={label}>
            <CardText variant="figure" color={text}>
              {value}
            </CardText>
            <CardText variant="overline" color={accent}>
              {label}
            </CardText>
          </View>
        ))}
        <View style={[styles.brand, { gap: convertToPoints(4) }]}>
          <Mark size={convertToPoints(60)} color={text} />
          <CardText variant="brand" color={text}>
            {texts.common.appName}
          </CardText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { opacity: 0.22 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  brand: { alignItems: 'center', marginLeft: 'auto' },
});
