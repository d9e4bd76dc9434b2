import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { GrillStatsContent } from '@domain/widgets/widget-snapshot';

/**
 * The extension evaluates this function's source alone: it can use `@expo/ui` but nothing else
 * from module scope. `props` is empty until the app has published a snapshot.
 */
function renderLayout(
  props: GrillStatsContent | { url?: never } | undefined,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const content: GrillStatsContent =
    props?.url === undefined
      ? {
          url: 'emberlog://stats',
          month: 'This month',
          cookCount: '–',
          cookCountLabel: 'cooks',
          grillTime: '–',
          grillTimeLabel: 'on the grill',
        }
      : props;
  const colors =
    environment.colorScheme === 'dark'
      ? { surface: '#261E19', text: '#FBF3EC', muted: '#BBA799', primary: '#FF8F52' }
      : { surface: '#FFFCF9', text: '#221712', muted: '#6E5A4F', primary: '#B5380A' };
  const isMedium = environment.widgetFamily === 'systemMedium';
  // iOS 16 has neither content margins nor container backgrounds.
  const fallbackStyle =
    environment.widgetContentMargins === undefined
      ? [padding({ all: 16 }), background(colors.surface)]
      : [];

  function renderFigure(value: string, label: string, size: number): ReactElement {
    return (
      <VStack alignment="leading" spacing={0} modifiers={[lineLimit(1), minimumScaleFactor(0.6)]}>
        <Text modifiers={[font({ size, weight: 'heavy' }), foregroundStyle(colors.text)]}>
          {value}
        </Text>
        <Text
          modifiers={[
            font({ size: isMedium ? 14 : 12, weight: 'medium' }),
            foregroundStyle(colors.muted),
          ]}
        >
          {label}
        </Text>
      </VStack>
    );
  }

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        ...fallbackStyle,
        containerBackground(colors.surface, 'widget'),
        widgetURL(content.url),
      ]}
    >
      <HStack modifiers={[foregroundStyle(colors.primary)]}>
        <Text modifiers={[font({ size: 11, weight: 'bold' }), kerning(0.8), lineLimit(1)]}>
          {content.month.toUpperCase()}
        </Text>
        <Spacer />
        <Image
          assetName="mark"
          modifiers={[
            resizable(),
            frame({ width: isMedium ? 24 : 16, height: isMedium ? 24 : 16 }),
            accessibilityHidden(),
          ]}
        />
      </HStack>
      <Spacer minLength={0} />
      {isMedium ? (
        <HStack alignment="bottom" spacing={32}>
          {renderFigure(content.cookCount, content.cookCountLabel, 38)}
          {renderFigure(content.grillTime, content.grillTimeLabel, 38)}
        </HStack>
      ) : (
        <VStack alignment="leading" spacing={6}>
          {renderFigure(content.cookCount, content.cookCountLabel, 36)}
          {renderFigure(content.grillTime, content.grillTimeLabel, 18)}
        </VStack>
      )}
    </VStack>
  );
}

export const grillStatsWidget = createWidget<GrillStatsContent>('GrillStats', renderLayout);
