import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SECTION_LOOKS } from '@/components/policy/looks';
import { EditorBar, EditorSwitch } from '@/components/policy/tab/EditorBar';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/layout';
import { t } from '@/localization';
import type { Chapter } from '@/services/policy/outline/outline';
import { cleanTyped } from '@/services/typedText';

interface CardsBarProps {
  outline: Chapter[];
  isSearching: boolean;
  /** Null closes the search. */
  onSearch: (query: string | null) => void;
  onJump: (section: string) => void;
}

export function CardsBar({ outline, isSearching, onSearch, onJump }: CardsBarProps): ReactElement {
  const [isJumping, setJumping] = useState(false);
  if (isSearching)
    return (
      <EditorBar
        main={
          <SearchField autoFocus hint={t.policy.searchHint} onSearch={(text) => onSearch(cleanTyped(text))} />
        }
      >
        <IconButton icon="close" label={t.policy.closeSearch} onPress={() => onSearch(null)} />
      </EditorBar>
    );

  const options = outline.map(({ section, cards }) => ({
    ...SECTION_LOOKS[section],
    value: section,
    label: t.policy.withCount(t.policy.sections[section], cards.length),
  }));
  const jump = (
    <Touchable onPress={() => setJumping(true)} style={styles.jump}>
      <Text variant="label" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.shrinks}>
        {t.policy.jump}
      </Text>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
  return (
    <EditorBar main={<EditorSwitch editor="visual">{jump}</EditorSwitch>}>
      <IconButton icon="search" label={t.policy.search} onPress={() => onSearch('')} />
      {isJumping && (
        <PickerSheet
          title={t.policy.jump}
          options={options}
          onPick={onJump}
          onClose={() => setJumping(false)}
        />
      )}
    </EditorBar>
  );
}

const styles = StyleSheet.create({
  jump: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
  },
  shrinks: { flexShrink: 1 },
});
