import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_FRAME_WIDTH = 360;

/** Tells whether the window is too narrow for a row of temperatures in the largest type. */
export function useIsNarrow(): boolean {
  return useSafeAreaFrame().width < NARROW_FRAME_WIDTH;
}
