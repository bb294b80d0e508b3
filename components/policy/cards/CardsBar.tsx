import { useState, type ReactElement } from 'react';
import { SECTION_LOOKS } from '@/components/policy/looks';
import { EditorBar, EditorSwitch } from '@/components/policy/tab/EditorBar';
import { IconButton } from '@/components/ui/Button';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { SearchField } from '@/components/ui/SearchField';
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
  return (
    <EditorBar main={<EditorSwitch editor="visual" />}>
      <IconButton icon="list" label={t.policy.jump} onPress={() => setJumping(true)} />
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
