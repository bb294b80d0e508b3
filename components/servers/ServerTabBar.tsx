import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/layout';
import { useAfterFirstPaint } from '@/hooks/ui/useAfterPaint';
import { usePalette } from '@/hooks/ui/usePalette';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { drafts } from '@/stores/servers/serverRecords';

type TabName = keyof typeof t.server.tabs;

const ICONS: Record<TabName, { active: IconName; idle: IconName }> = {
  overview: { active: 'grid', idle: 'grid-outline' },
  nodes: { active: 'hardware-chip', idle: 'hardware-chip-outline' },
  users: { active: 'people', idle: 'people-outline' },
  policy: { active: 'shield-checkmark', idle: 'shield-checkmark-outline' },
};

/** After the first tab has drawn, the others are drawn one by one behind it, so that they open at once. */
const PRELOAD_EVERY_MS = 1000;

interface TabProps {
  name: TabName;
  isActive: boolean;
  navigation: BottomTabBarProps['navigation'];
}

function Tab({ name, isActive, navigation }: TabProps): ReactElement {
  const { field, accent, warning } = usePalette();
  const serverId = useServerId();
  const isFlagged = drafts.useState(serverId) === 'found' && name === 'policy';
  const tone = isActive ? 'accent' : 'faint';
  return (
    <Touchable
      role="tab"
      aria-label={t.server.tabs[name]}
      aria-selected={isActive}
      accessibilityHint={isFlagged ? t.server.draftHint : undefined}
      onPress={() => navigation.navigate(name, { serverId })}
      style={styles.tab}
    >
      {isActive && <View style={[styles.line, { backgroundColor: accent }]} />}
      <Icon name={ICONS[name][isActive ? 'active' : 'idle']} tone={tone} size={22} />
      {isFlagged && (
        <View testID="draft-flag" style={[styles.flag, { backgroundColor: warning, borderColor: field }]} />
      )}
      <Text variant="pill" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {t.server.tabs[name]}
      </Text>
    </Touchable>
  );
}

export function ServerTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { field, hairline } = usePalette();
  const serverId = useServerId();
  const preload = useEffectEvent((name: TabName) => {
    const isLoaded = state.history.some(
      ({ key }) => state.routes.find((route) => route.key === key)?.name === name,
    );
    if (!isLoaded) navigation.preload(name, { serverId });
  });
  const isDrawn = useAfterFirstPaint();
  useEffect(() => {
    if (!isDrawn) return;
    const timers = (['nodes', 'users', 'policy'] as const).map((name, index) =>
      setTimeout(() => preload(name), index * PRELOAD_EVERY_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [isDrawn]);

  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: field, borderTopColor: hairline, paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => (
        <Tab key={key} name={name as TabName} isActive={index === state.index} navigation={navigation} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: space.sm + 2, paddingBottom: space.sm },
  line: { position: 'absolute', top: -1, width: 32, height: 2, borderRadius: 1 },
  flag: {
    position: 'absolute',
    top: space.sm,
    left: '50%',
    marginLeft: 5,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
  },
});
