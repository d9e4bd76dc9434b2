import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const LINES_PATH = Array.from({ length: 12 }, (_, index) => `M${index * 13} -2l-46 104`).join('');

/** Fills its parent with the slanted bars of a grate. */
export function GrateLines({ opacity = 0.14 }: { opacity?: number }): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Path d={LINES_PATH} stroke="#FFFFFF" strokeOpacity={opacity} strokeWidth={1.6} />
      </Svg>
    </View>
  );
}
