import { AccessoryWidgetBackground, HStack, Image, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  containerBackground,
  font,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  opacity,
  padding,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { NowCookingContent } from '@domain/widgets/widget-snapshot';

/**
 * The extension evaluates this function's source alone: it can use `@expo/ui` but nothing else
 * from module scope. `props` is empty until the app has published a snapshot.
 */
function renderLayout(
  props: NowCookingContent | { state?: never } | undefined,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const content: NowCookingContent =
    props?.state === undefined
      ? {
          state: 'message',
          url: 'emberlog://cooks',
          title: 'Emberlog',
          detail: 'Tap to get started',
        }
      : props;
  const rootStyle = [containerBackground('#00000000', 'widget'), widgetURL(content.url)];
  const singleLineStyle = [lineLimit(1), minimumScaleFactor(0.6)];

  function renderMark(size: number, accessibility = accessibilityHidden()): ReactElement {
    return (
      <Image
        assetName="mark"
        modifiers={[resizable(), frame({ width: size, height: size }), accessibility]}
      />
    );
  }

  function renderTimer(startTime: number, size: number): ReactElement {
    return (
      <Text
        date={new Date(startTime)}
        dateStyle="timer"
        modifiers={[font({ size, weight: 'heavy' }), monospacedDigit(), ...singleLineStyle]}
      />
    );
  }

  // The system draws one line in its own font and truncates the end, so the title comes last.
  function renderInline(): ReactElement {
    if (content.state === 'cooking') {
      return (
        <Text modifiers={rootStyle}>
          <Text date={new Date(content.timerStartTime)} dateStyle="timer" />
          {` · ${content.title}`}
        </Text>
      );
    }
    const prefix = content.state === 'planned' ? `${content.label}: ` : '';
    return <Text modifiers={rootStyle}>{prefix + content.title}</Text>;
  }

  function renderCircular(): ReactElement {
    const markSizes = { cooking: 22, planned: 15, message: 30 };
    const captionStyle = [font({ size: 12, weight: 'semibold' }), ...singleLineStyle];
    return (
      <ZStack modifiers={rootStyle}>
        <AccessoryWidgetBackground />
        <VStack spacing={1} modifiers={[multilineTextAlignment('center'), padding({ all: 5 })]}>
          {renderMark(markSizes[content.state], accessibilityLabel(content.title))}
          {content.state === 'cooking' && renderTimer(content.timerStartTime, 14)}
          {content.state === 'planned' && <Text modifiers={captionStyle}>{content.day}</Text>}
          {content.state === 'planned' && (
            <Text date={new Date(content.plannedTime)} dateStyle="time" modifiers={captionStyle} />
          )}
        </VStack>
      </ZStack>
    );
  }

  function renderRectangular(): ReactElement {
    const headingStyle = [font({ size: 14, weight: 'bold' }), lineLimit(1)];
    return (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' }), ...rootStyle]}
      >
        <HStack spacing={4}>
          {renderMark(13)}
          <Text modifiers={headingStyle}>
            {content.state === 'planned' ? content.label : content.title}
          </Text>
        </HStack>
        {content.state === 'cooking' && renderTimer(content.timerStartTime, 22)}
        {content.state === 'planned' && (
          <Text modifiers={[font({ size: 17, weight: 'heavy' }), lineLimit(1)]}>
            {content.title}
          </Text>
        )}
        {content.detail !== '' && (
          <Text
            modifiers={[font({ size: 13, weight: 'semibold' }), opacity(0.8), ...singleLineStyle]}
          >
            {content.detail}
          </Text>
        )}
      </VStack>
    );
  }

  if (environment.widgetFamily === 'accessoryInline') return renderInline();
  if (environment.widgetFamily === 'accessoryCircular') return renderCircular();
  return renderRectangular();
}

export const lockScreenWidget = createWidget<NowCookingContent>('LockScreenCooking', renderLayout);
