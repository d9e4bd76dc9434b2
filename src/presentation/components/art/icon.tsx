import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '@presentation/theme/colors';
import { useColors } from '@presentation/theme/use-theme';

/** An Ionicons name for navigation and actions, or `{ material }` for food and grills. */
export type IconName =
  keyof typeof Ionicons.glyphMap | { material: keyof typeof MaterialCommunityIcons.glyphMap };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const props = { size, color: useColors()[color], 'aria-hidden': true };
  return typeof name === 'string' ? (
    <Ionicons name={name} {...props} />
  ) : (
    <MaterialCommunityIcons name={name.material} {...props} />
  );
}
