import { type ReactElement, useEffect, useRef } from 'react';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

import type { PagerProps } from './platform-components';

export function NativePager({ pageIndex, onPageIndexChange, children }: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const nativeIndexRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    // A swipe has already moved the native view, and a command would interrupt its animation.
    if (pageIndex === nativeIndexRef.current) return;
    nativeIndexRef.current = pageIndex;
    if (isMotionReduced) pagerRef.current?.setPageWithoutAnimation(pageIndex);
    else pagerRef.current?.setPage(pageIndex);
  }, [isMotionReduced, pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      style={{ flex: 1 }}
      onPageSelected={({ nativeEvent: { position } }) => {
        nativeIndexRef.current = position;
        onPageIndexChange(position);
      }}
    >
      {children}
    </PagerView>
  );
}
