import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/layout';
import type { Refresh } from '@/hooks/servers/useRefresh';

interface ListProps<T> extends Pick<
  FlashListProps<T>,
  'keyExtractor' | 'getItemType' | 'ListHeaderComponent' | 'ListFooterComponent'
> {
  items: T[];
  renderItem: (item: T) => ReactElement;
  /** The search and filter behind `items`. When it changes, the list starts from the top. */
  view?: string;
  /** An item to scroll to, each time that this is a new object. */
  reveal?: { index: number };
  pull?: Refresh;
  empty?: ReactElement;
}

/** FlashList lays out every item that it is given, drawn or not, so it is given more as it scrolls. */
const FIRST_BATCH = 100;

/** By default it fills the screen two rows at a time, with a layout after each two. */
const FIRST_DRAWING = { initialDrawBatchSize: 10 };

const ItemCountContext = createContext<RefObject<number>>({ current: 0 });

/** A cell's layout event can arrive after the list has shrunk, and FlashList throws on its index. */
function Cell({ index, onLayout, style, ...props }: ViewProps & { index: number }): ReactElement {
  const count = use(ItemCountContext);
  return (
    <View
      {...props}
      style={[style, styles.item]}
      onLayout={(event) => index < count.current && onLayout?.(event)}
    />
  );
}

export function List<T>({
  items,
  renderItem,
  view,
  reveal,
  pull,
  empty,
  ...props
}: ListProps<T>): ReactElement {
  const list = useRef<FlashListRef<T>>(null);
  const [batch, setBatch] = useState({ view, size: FIRST_BATCH });
  const size = Math.max(batch.view === view ? batch.size : 0, (reveal?.index ?? 0) + FIRST_BATCH);
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);
  useEffect(() => {
    if (reveal) void list.current?.scrollToIndex({ index: reveal.index, animated: false });
  }, [reveal]);
  const data = items.slice(0, size);
  const count = useRef(0);
  useLayoutEffect(() => {
    count.current = data.length;
  }, [data.length]);
  if (items.length === 0 && empty) return empty;
  return (
    <ItemCountContext value={count}>
      <FlashList
        ref={list}
        data={data}
        CellRendererComponent={Cell}
        renderItem={({ item }) => renderItem(item)}
        onEndReached={() => size < items.length && setBatch({ view, size: size * 4 })}
        onEndReachedThreshold={4}
        drawDistance={120}
        overrideProps={FIRST_DRAWING}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        // A browser takes the scroll back to the top, after each keystroke, for a drag.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={{
          paddingTop: space.xs,
          paddingBottom: Math.max(bottom, keyboardHeight) + space.md,
        }}
        refreshing={pull?.isRefreshing}
        onRefresh={pull?.refresh}
        {...props}
      />
    </ItemCountContext>
  );
}

const styles = StyleSheet.create({ item: { paddingHorizontal: space.edge, paddingBottom: space.sm + 2 } });
