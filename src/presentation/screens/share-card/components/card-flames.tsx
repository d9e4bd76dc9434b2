import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { convertToPoints } from '../card-layout';

const WIDTH_PX = 1080;
const HEIGHT_PX = 300;

/** The height of each flame in pixels, from the back row to the front row. */
const FLAME_ROWS = [
  [290, 200, 240, 170, 220, 280],
  [170, 210, 130, 170, 120, 200, 160],
  [120, 80, 110, 70, 100, 75, 125, 95],
];

function createRowPath(heights: number[]): string {
  const width = WIDTH_PX / heights.length;
  const curves = heights.map((height) => {
    const rise = 0.7 * height;
    const leftEdge = `c${0.34 * width} 0 ${0.62 * width} ${-0.5 * rise} ${0.4 * width} ${-rise}`;
    const rightEdge = `c${0.62 * width} ${0.36 * rise} ${0.22 * width} ${rise} ${0.6 * width} ${rise}`;
    return leftEdge + rightEdge;
  });
  const baseY = HEIGHT_PX - 0.3 * Math.max(...heights);
  return `M0 ${HEIGHT_PX}V${baseY}${curves.join('')}V${HEIGHT_PX}Z`;
}

/** Fills the bottom of a story, where the story app's own bar leaves no room for text. */
export function CardFlames({ color }: { color: string }): ReactElement {
  return (
    <View style={styles.flames}>
      <Svg
        width={convertToPoints(WIDTH_PX)}
        height={convertToPoints(HEIGHT_PX)}
        viewBox={`0 0 ${WIDTH_PX} ${HEIGHT_PX}`}
      >
        {FLAME_ROWS.map((heights, rowIndex) => (
          <Path
            key={rowIndex}
            d={createRowPath(heights)}
            fill={color}
            fillOpacity={0.13 * (rowIndex + 1)}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ flames: { position: 'absolute', left: 0, bottom: -1 } });
