import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MARK_PATH, MARK_VIEW_BOX_SIZE } from './mark-path';

interface MarkProps {
  /** Width and height in points. */
  size: number;
  color: string;
}

/** The single-colour Emberlog mark. It is decorative, so screen readers skip it. */
export function Mark({ size, color }: MarkProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${MARK_VIEW_BOX_SIZE} ${MARK_VIEW_BOX_SIZE}`}
      aria-hidden
    >
      <Path d={MARK_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
