import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { useServer } from '@/hooks/useServer';
import { t } from '@/localization';
import { drafts } from '@/stores/serverRecords';

type TabName = keyof typeof t.server.tabs;

const ICONS: Record<TabName, { active: IconName; idle: IconName }> = {
  overview: { active: 'grid', idle: 'grid-outline' },
  nodes: { active: 'hardware-chip', idle: 'hardware-chip-outline' },
  users: { active: 'people', idle: 'people-outline' },
  policy: { active: 'shield-checkmark', idle: 'shield-checkmark-outline' },
};

export function ServerTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { field, hairline, accent, warning } = usePalette();
  const hasDraft = drafts.useReading(useServer().id)?.state === 'found';
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: field, borderTopColor: hairline, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isActive = index === state.index;
        const isFlagged = name === 'policy' && hasDraft;
        const tone = isActive ? 'accent' : 'faint';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t.server.tabs[name]}
            aria-selected={isActive}
            accessibilityHint={isFlagged ? t.server.draftHint : undefined}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}
          >
            {isActive && <View style={[styles.line, { backgroundColor: accent }]} />}
            <View>
              <Icon name={ICONS[name][isActive ? 'active' : 'idle']} tone={tone} size={22} />
              {isFlagged && (
                <View
                  testID="draft-flag"
                  style={[styles.flag, { backgroundColor: warning, borderColor: field }]}
                />
              )}
            </View>
            <Text variant="pill" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t.server.tabs[name]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: space.sm + 2, paddingBottom: space.sm },
  line: { position: 'absolute', top: -1, width: 32, height: 2, borderRadius: 1 },
  flag: { position: 'absolute', top: -3, right: -6, width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
});
