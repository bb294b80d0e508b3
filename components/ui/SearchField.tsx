import { useState, type ReactElement } from 'react';
import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { IconButton } from './Button';
import { InputLine, OUTLINE } from './InputLine';

interface SearchFieldProps {
  initial?: string;
  hint: string;
  autoFocus?: boolean;
  onSearch: (query: string) => void;
  /** Readies what is searched, while the keyboard comes up. */
  prepare?: () => void;
  onSubmit?: (query: string) => void;
}

/** A keystroke is drawn together with its results, which leaves no time for Paper's field. */
export function SearchField({
  initial = '',
  hint,
  autoFocus,
  onSearch,
  prepare,
  onSubmit,
}: SearchFieldProps): ReactElement {
  const { field, accent, hairline } = usePalette();
  const [text, setText] = useState(initial);
  const [hasFocus, setHasFocus] = useState(false);
  const search = (query: string): void => {
    setText(query);
    onSearch(query);
  };
  const focus = (): void => {
    setHasFocus(true);
    if (prepare) setTimeout(prepare);
  };

  return (
    <InputLine
      label={t.action.search}
      icon="search"
      placeholder={hint}
      autoFocus={autoFocus}
      value={text}
      onChangeText={search}
      onFocus={focus}
      onBlur={() => setHasFocus(false)}
      onSubmitEditing={() => onSubmit?.(text)}
      returnKeyType={onSubmit ? 'done' : 'search'}
      frame={[OUTLINE, { backgroundColor: field, borderColor: hasFocus ? accent : hairline }]}
      trailing={
        text !== '' && (
          <IconButton icon="close-circle" label={t.action.clearSearch} onPress={() => search('')} />
        )
      }
    />
  );
}
