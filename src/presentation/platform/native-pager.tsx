import { type ReactElement, useEffect, useRef } from 'react';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from './platform-components';

export function NativePager({ pageIndex, onPageIndexChange, children }: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);

  useEffect(() => {
    pagerRef.current?.setPage(pageIndex);
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      style={{ flex: 1 }}
      onPageSelected={(event) => onPageIndexChange(event.nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}
