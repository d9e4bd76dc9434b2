import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { PagerProps } from '@presentation/platform/platform-components';

export function PreviewPager({ pageIndex, onPageIndexChange, children }: PagerProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: pageIndex * size.width, animated: false });
  }, [pageIndex, size.width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      onScroll={({ nativeEvent }) => {
        const position = nativeEvent.contentOffset.x / size.width;
        const isSettled = Math.abs(position - Math.round(position)) < 0.01;
        if (isSettled) onPageIndexChange(Math.round(position));
      }}
    >
      {children.map((page, index) => (
        <View key={index} style={size}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}
