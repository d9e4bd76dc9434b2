import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { COLUMN_STYLE, GUTTER, SPACING } from '@presentation/theme/metrics';

import { ListCell } from './list-cell';

function Separator(): ReactElement {
  return <View style={{ height: 10 }} />;
}

interface CardListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. */
  scrollResetKey?: unknown;
}

/**
 * The virtualized body of a tab. Pressing the tab again scrolls it to the top.
 *
 * `data` must not come from a transition or a deferred value. FlashList truncates its layouts during
 * render, so an interrupted render leaves mounted cells without one, and their next `onLayout` throws.
 */
export function CardList<Item>({ scrollResetKey, ...props }: CardListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <View style={[COLUMN_STYLE, { flex: 1 }]}>
      <FlashList
        ref={listRef}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={Separator}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: SPACING.xxl }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise a record that is added at the top stays above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </View>
  );
}
