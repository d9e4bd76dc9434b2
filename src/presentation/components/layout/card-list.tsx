import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { COLUMN_STYLE, GUTTER, SPACING } from '@presentation/theme/metrics';

function Separator(): ReactElement {
  return <View style={{ height: 10 }} />;
}

/** The virtualized body of a tab. Pressing the tab again scrolls it to the top. */
export function CardList<Item>(props: FlashListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <View style={[COLUMN_STYLE, { flex: 1 }]}>
      <FlashList
        ref={listRef}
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
