import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@presentation/theme/colors';
import { useColors } from '@presentation/theme/use-theme';

import { getMaterialIconPath, type MaterialIconName } from './material-icons';

/** An Ionicons name for navigation and actions, or `{ material }` for food and grills. */
export type IconName = keyof typeof Ionicons.glyphMap | { material: MaterialIconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const fill = useColors()[color];
  if (typeof name === 'string')
    return <Ionicons name={name} size={size} color={fill} aria-hidden />;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={getMaterialIconPath(name.material)} fill={fill} />
      </Svg>
    </View>
  );
}
