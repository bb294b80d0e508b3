import { LinearGradient } from 'expo-linear-gradient';
import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TAB_BAR_HEIGHT } from '@/constants/layout';
import { goBack } from '@/hooks/ui/useLeaveGuard';
import { usePalette } from '@/hooks/ui/usePalette';
import type { Refresh } from '@/hooks/servers/useRefresh';
import { t } from '@/localization';
import { useBottomBar } from '@/stores/device/bottomBar';
import { ButtonRow, IconButton } from './Button';
import { Text } from './Text';

/** The page's ground, clear of the status bar and of a notch at the side. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { page, pageFade } = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[page, pageFade, page]}
      style={[
        styles.fill,
        { backgroundColor: page, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </LinearGradient>
  );
}

interface HeaderProps {
  /** Text, or something that stands in its place. */
  title: string | ReactElement;
  /** The first screen has no way back, and a larger title. */
  isRoot?: boolean;
  onBack?: () => void;
  children?: ReactNode;
}

export function Header({ title, isRoot, onBack = goBack, children }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {!isRoot && <IconButton framed repeats icon="chevron-back" label={t.action.back} onPress={onBack} />}
      {typeof title === 'string' ? (
        <Text variant={isRoot ? 'title' : 'heading'} role="heading" numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
      ) : (
        title
      )}
      {children}
    </View>
  );
}

/** Content that stays put above a list. */
export function Pinned({ children, hidden }: { children: ReactNode; hidden?: boolean }): ReactElement | null {
  return hidden ? null : <View style={styles.pinned}>{children}</View>;
}

const ScrollToContext = createContext<(y: number) => void>(() => undefined);

/** A direct child of `ScrollBody` that brings itself into view when it appears or grows: the result of a button far from it. */
export function ScrollTarget({ children }: { children: ReactNode }): ReactElement {
  const scrollTo = use(ScrollToContext);
  const height = useRef(0);
  return (
    <View
      style={styles.stack}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > height.current) scrollTo(layout.y - space.sm);
        height.current = layout.height;
      }}
    >
      {children}
    </View>
  );
}

/** A screen's main buttons, always in reach. `overTabs` leaves the home bar to the tab bar. */
export function Footer({ children, overTabs }: { children: ReactNode; overTabs?: boolean }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { hairline } = usePalette();
  const [height, setHeight] = useState(0);
  const room = height + (overTabs ? TAB_BAR_HEIGHT : -bottom);
  useFocusEffect(
    useCallback(() => {
      useBottomBar.setState({ height: room });
      return () => useBottomBar.setState({ height: 0 });
    }, [room]),
  );
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, { borderTopColor: hairline, paddingBottom: space.md + (overTabs ? 0 : bottom) }]}
    >
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

interface ScrollBodyProps {
  children: ReactNode;
  pull?: Refresh;
  /** Keeps the focused field, and the line beneath it, above the keyboard. */
  isForm?: boolean;
}

export function ScrollBody({ children, pull, isForm }: ScrollBodyProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { accent } = usePalette();
  const view = useRef<KeyboardAwareScrollViewRef>(null);
  const Scroller = (isForm ? KeyboardAwareScrollView : ScrollView) as typeof KeyboardAwareScrollView;
  return (
    <Scroller
      ref={view}
      {...(isForm && { bottomOffset: 72 })}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.body, { paddingBottom: bottom + space.edge }]}
      refreshControl={
        pull && <RefreshControl refreshing={pull.isRefreshing} onRefresh={pull.refresh} tintColor={accent} />
      }
    >
      <ScrollToContext value={(y) => view.current?.scrollTo({ y })}>{children}</ScrollToContext>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
  },
  pinned: { paddingHorizontal: space.edge, paddingBottom: space.xs, gap: 6 },
  stack: { gap: space.gap },
  footer: { borderTopWidth: 1, paddingHorizontal: space.edge, paddingTop: space.md },
  body: { flexGrow: 1, gap: space.gap, paddingHorizontal: space.edge, paddingTop: space.xs },
});
