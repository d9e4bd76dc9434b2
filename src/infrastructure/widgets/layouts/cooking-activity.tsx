import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  background,
  font,
  foregroundStyle,
  frame,
  kerning,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  resizable,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { CookingContent } from '@domain/widgets/widget-snapshot';

/**
 * The extension evaluates this function's source alone: it can use `@expo/ui` but nothing else
 * from module scope. `props` is empty when the extension cannot decode the activity's state.
 */
function renderLayout(props: Partial<CookingContent> | undefined): LiveActivityLayout {
  'widget';
  const {
    label = '',
    title = 'Emberlog',
    timerStartTime,
    temperatures = [],
    detail = '',
  } = props ?? {};
  // The Dynamic Island is black in both colour schemes.
  const islandColor = '#FF8F52';
  const bannerStyle = [
    frame({ maxWidth: Infinity, alignment: 'leading' }),
    foregroundStyle('#FFFFFF'),
    background({
      type: 'linearGradient',
      colors: ['#C9440C', '#7E1D0B'],
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 1, y: 1 },
    }),
    activityBackgroundTint('#7E1D0B'),
  ];

  function renderMark(size: number, color: string): ReactElement {
    return (
      <Image
        assetName="mark"
        modifiers={[
          resizable(),
          frame({ width: size, height: size }),
          foregroundStyle(color),
          accessibilityLabel('Emberlog'),
        ]}
      />
    );
  }

  function renderTimer(size: number): ReactElement | null {
    if (timerStartTime === undefined) return null;
    return (
      <Text
        date={new Date(timerStartTime)}
        dateStyle="timer"
        modifiers={[
          font({ size, weight: 'heavy' }),
          monospacedDigit(),
          lineLimit(1),
          minimumScaleFactor(0.6),
        ]}
      />
    );
  }

  function renderTitle(size: number): ReactElement {
    return <Text modifiers={[font({ size, weight: 'bold' }), lineLimit(1)]}>{title}</Text>;
  }

  const labelText = (
    <Text
      modifiers={[
        font({ size: 11, weight: 'bold' }),
        kerning(0.8),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {label.toUpperCase()}
    </Text>
  );
  const summary = (
    <VStack alignment="leading" spacing={2}>
      {renderTitle(17)}
      <HStack spacing={16}>
        {renderTimer(36)}
        <Spacer minLength={0} />
        {temperatures.map((temperature) => (
          <VStack
            key={temperature.label}
            alignment="trailing"
            spacing={0}
            modifiers={[layoutPriority(1)]}
          >
            <Text modifiers={[font({ size: 12, weight: 'medium' })]}>{temperature.label}</Text>
            <Text modifiers={[font({ size: 17, weight: 'bold' })]}>{temperature.value}</Text>
          </VStack>
        ))}
      </HStack>
    </VStack>
  );

  return {
    banner: (
      <VStack alignment="leading" spacing={4} modifiers={[padding({ all: 16 }), ...bannerStyle]}>
        <HStack spacing={5}>
          {renderMark(13, '#FFFFFF')}
          {labelText}
        </HStack>
        {summary}
      </VStack>
    ),
    // Apple Watch and CarPlay.
    bannerSmall: (
      <VStack alignment="leading" spacing={0} modifiers={[padding({ all: 8 }), ...bannerStyle]}>
        {renderTitle(13)}
        {renderTimer(24)}
        <Text
          modifiers={[
            font({ size: 12, weight: 'semibold' }),
            lineLimit(1),
            minimumScaleFactor(0.7),
          ]}
        >
          {detail}
        </Text>
      </VStack>
    ),
    compactLeading: renderMark(20, islandColor),
    // A timer takes all the width that it is offered, which would stretch the island.
    compactTrailing: (
      <HStack
        modifiers={[
          multilineTextAlignment('trailing'),
          frame({ width: 60, alignment: 'trailing' }),
          foregroundStyle(islandColor),
        ]}
      >
        {renderTimer(14)}
      </HStack>
    ),
    minimal: renderMark(20, islandColor),
    expandedLeading: (
      <HStack modifiers={[padding({ leading: 8 })]}>{renderMark(26, islandColor)}</HStack>
    ),
    expandedTrailing: (
      <HStack modifiers={[padding({ top: 8, trailing: 8 }), foregroundStyle(islandColor)]}>
        {labelText}
      </HStack>
    ),
    expandedBottom: (
      <HStack modifiers={[padding({ horizontal: 8 }), foregroundStyle('#FFFFFF')]}>
        {summary}
      </HStack>
    ),
  };
}

export const cookingActivity = createLiveActivity<CookingContent>('CookingActivity', renderLayout);
