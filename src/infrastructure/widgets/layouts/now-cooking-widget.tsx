import { Circle, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  opacity,
  padding,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type {
  CookingContent,
  MessageContent,
  NowCookingContent,
  PlannedContent,
} from '@domain/widgets/widget-snapshot';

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
  const isMedium = environment.widgetFamily === 'systemMedium';
  const colors =
    environment.colorScheme === 'dark'
      ? {
          surface: '#261E19',
          text: '#FBF3EC',
          muted: '#BBA799',
          primary: '#FF8F52',
          info: '#9CC3F2',
        }
      : {
          surface: '#FFFCF9',
          text: '#221712',
          muted: '#6E5A4F',
          primary: '#B5380A',
          info: '#27598F',
        };
  const labelStyle = [
    font({ size: 11, weight: 'bold' }),
    kerning(0.8),
    lineLimit(1),
    minimumScaleFactor(0.8),
  ];
  const titleStyle = [font({ size: isMedium ? 20 : 15, weight: 'bold' }), lineLimit(2)];
  const detailStyle = [
    font({ size: isMedium ? 14 : 12, weight: 'semibold' }),
    lineLimit(1),
    minimumScaleFactor(0.75),
  ];

  function renderMark(size: number): ReactElement {
    return (
      <Image assetName="mark" modifiers={[resizable(), frame({ width: size, height: size })]} />
    );
  }

  // The disc is translucent because a tinted home screen draws disc and icon in one colour.
  function renderDisc(icon: ReactElement): ReactElement {
    return (
      <ZStack
        modifiers={[
          frame({ width: 52, height: 52 }),
          foregroundStyle(colors.primary),
          accessibilityHidden(),
        ]}
      >
        <Circle modifiers={[opacity(0.16)]} />
        {icon}
      </ZStack>
    );
  }

  function renderCooking({
    label,
    title,
    timerStartTime,
    temperatures,
  }: CookingContent): ReactElement {
    const timer = (
      <Text
        date={new Date(timerStartTime)}
        dateStyle="timer"
        modifiers={[
          font({ size: isMedium ? 40 : 28, weight: 'heavy' }),
          monospacedDigit(),
          lineLimit(1),
          minimumScaleFactor(0.6),
        ]}
      />
    );
    const temperatureLines = temperatures.map((temperature) => (
      <Text key={temperature.label} modifiers={detailStyle}>
        {temperature.label} {temperature.value}
      </Text>
    ));
    return (
      <VStack alignment="leading" spacing={0}>
        <HStack spacing={5} modifiers={[padding({ bottom: 4 })]}>
          <ZStack modifiers={[accessibilityHidden()]}>{renderMark(13)}</ZStack>
          <Text modifiers={labelStyle}>{label.toUpperCase()}</Text>
        </HStack>
        <Text modifiers={titleStyle}>{title}</Text>
        <Spacer minLength={0} />
        {isMedium ? (
          <HStack modifiers={[layoutPriority(1)]}>
            {timer}
            <Spacer />
            <VStack alignment="trailing" spacing={2} modifiers={[layoutPriority(1)]}>
              {temperatureLines}
            </VStack>
          </HStack>
        ) : (
          <VStack alignment="leading" spacing={0} modifiers={[layoutPriority(1)]}>
            {timer}
            {temperatureLines}
          </VStack>
        )}
      </VStack>
    );
  }

  function renderPlanned({ label, title, detail, grillName }: PlannedContent): ReactElement {
    return (
      <HStack spacing={0}>
        <VStack alignment="leading" spacing={4}>
          <Text modifiers={[...labelStyle, foregroundStyle(colors.info)]}>
            {label.toUpperCase()}
          </Text>
          <Text modifiers={titleStyle}>{title}</Text>
          {!isMedium && <Spacer minLength={0} />}
          <Text modifiers={detailStyle}>{detail}</Text>
          {grillName !== '' && (
            <Text modifiers={[...detailStyle, foregroundStyle(colors.muted)]}>{grillName}</Text>
          )}
        </VStack>
        {isMedium && <Spacer minLength={12} />}
        {isMedium && renderDisc(<Image systemName="calendar" size={22} />)}
      </HStack>
    );
  }

  function renderMessage({ title, detail }: MessageContent): ReactElement {
    const Stack = isMedium ? HStack : VStack;
    return (
      <Stack spacing={isMedium ? 14 : 8} modifiers={[frame({ maxWidth: Infinity })]}>
        {renderDisc(renderMark(28))}
        <VStack alignment={isMedium ? 'leading' : 'center'} spacing={2}>
          <Text modifiers={[...titleStyle, minimumScaleFactor(0.8)]}>{title}</Text>
          <Text modifiers={[...detailStyle, foregroundStyle(colors.muted)]}>{detail}</Text>
        </VStack>
      </Stack>
    );
  }

  const fill: Parameters<typeof containerBackground>[0] =
    content.state === 'cooking'
      ? {
          type: 'linearGradient',
          colors: ['#C9440C', '#7E1D0B'],
          startPoint: { x: 0, y: 0 },
          endPoint: { x: 1, y: 1 },
        }
      : colors.surface;
  // iOS 16 has neither content margins nor container backgrounds.
  const fallbackStyle =
    environment.widgetContentMargins === undefined ? [padding({ all: 16 }), background(fill)] : [];

  return (
    <ZStack
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        foregroundStyle(content.state === 'cooking' ? '#FFFFFF' : colors.text),
        ...fallbackStyle,
        containerBackground(fill, 'widget'),
        widgetURL(content.url),
      ]}
    >
      {content.state === 'cooking' && renderCooking(content)}
      {content.state === 'planned' && renderPlanned(content)}
      {content.state === 'message' && renderMessage(content)}
    </ZStack>
  );
}

export const nowCookingWidget = createWidget<NowCookingContent>('NowCooking', renderLayout);
