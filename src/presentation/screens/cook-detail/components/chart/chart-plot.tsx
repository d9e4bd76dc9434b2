import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { type ChartLayout, EVENT_MARK_SIZE } from '@domain/timeline/chart-layout';
import type { ChartPoint } from '@domain/timeline/chart-series';
import { Icon } from '@presentation/components/art/icon';
import { texts } from '@presentation/i18n';
import { RADII } from '@presentation/theme/metrics';
import { FONT_FAMILIES } from '@presentation/theme/typography';
import { createStylesHook, useColors } from '@presentation/theme/use-theme';

import { ENTRY_ICONS } from '../timeline/entry-display';

/** The space around the plot area, which holds the axis labels. */
export const PLOT_INSETS = { top: 10, right: 16, bottom: 22, left: 42 };

function formatTimeTick(minutes: number, isHourly: boolean): string {
  const { units } = texts.common;
  return isHourly ? `${minutes / minutesInHour} ${units.hours}` : `${minutes} ${units.minutes}`;
}

function getLinePath(points: ChartPoint[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

interface SeriesProps {
  points: ChartPoint[];
  color: string;
  strokeWidth: number;
  /** Fills the area between the line and this `y`. */
  baselineY?: number;
}

/** A line that ends in a dot, so that a single reading is visible too. */
function Series({ points, color, strokeWidth, baselineY }: SeriesProps): ReactElement | null {
  const first = points[0];
  const last = points.at(-1);
  if (first === undefined || last === undefined) return null;
  const path = getLinePath(points);
  return (
    <>
      {baselineY !== undefined && (
        <Path d={`${path}V${baselineY}H${first.x.toFixed(1)}Z`} fill={color} fillOpacity={0.12} />
      )}
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={last.x} cy={last.y} r={strokeWidth + 2} fill={color} />
    </>
  );
}

export function ChartPlot({ layout }: { layout: ChartLayout }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { width, height, targetY, timeTicks } = layout;
  const { top, right, bottom, left } = PLOT_INSETS;
  const isHourly = timeTicks.every(({ minutes }) => minutes % minutesInHour === 0);
  const labelProps = { fill: colors.textMuted, fontFamily: FONT_FAMILIES[600], fontSize: 11 };

  return (
    <>
      <Svg width={left + width + right} height={top + height + bottom}>
        <G transform={`translate(${left} ${top})`}>
          {layout.temperatureTicks.map(({ degrees, y }) => (
            <G key={degrees}>
              <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
              <SvgText {...labelProps} x={-10} y={y + 4} textAnchor="end">
                {`${degrees}°`}
              </SvgText>
            </G>
          ))}
          {timeTicks.map(({ minutes, x }) => (
            <SvgText
              key={minutes}
              {...labelProps}
              x={Math.min(x, width - 6)}
              y={height + 17}
              textAnchor="middle"
            >
              {formatTimeTick(minutes, isHourly)}
            </SvgText>
          ))}
          {targetY !== null && (
            <Line
              x1={0}
              x2={width}
              y1={targetY}
              y2={targetY}
              stroke={colors.textMuted}
              strokeWidth={1.25}
              strokeDasharray="4 4"
            />
          )}
          <Series points={layout.pitPoints} color={colors.info} strokeWidth={2} />
          <Series
            points={layout.meatPoints}
            color={colors.primary}
            strokeWidth={3}
            baselineY={height}
          />
        </G>
      </Svg>
      {layout.eventMarks.map(({ id, kind, x, y }) => (
        <View key={id} style={[styles.mark, { left: left + x, top: top + y }]}>
          <Icon name={ENTRY_ICONS[kind]} size={12} />
        </View>
      ))}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    position: 'absolute',
    width: EVENT_MARK_SIZE,
    height: EVENT_MARK_SIZE,
    margin: -EVENT_MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
}));
