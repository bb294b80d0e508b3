import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { t } from '@/localization';
import { IconButton } from './Button';
import { Input } from './Field';

interface SearchFieldProps {
  initial?: string;
  hint: string;
  onSearch: (query: string) => void;
  onSubmit?: (query: string) => void;
}

/** Long enough for the keystroke to be drawn before the results are. */
const SEARCH_AFTER_MS = 30;

export function SearchField({ initial = '', hint, onSearch, onSubmit }: SearchFieldProps): ReactElement {
  const [text, setText] = useState(initial);
  const [searched, setSearched] = useState(initial);
  const search = useEffectEvent(() => {
    setSearched(text);
    onSearch(text);
  });
  useEffect(() => {
    if (text === searched) return;
    const timer = setTimeout(() => search(), SEARCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [text, searched]);

  return (
    <Input
      label={t.action.search}
      icon="search"
      placeholder={hint}
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => onSubmit?.(text)}
      returnKeyType={onSubmit ? 'done' : 'search'}
      trailing={
        text !== '' && (
          <IconButton icon="close-circle" label={t.action.clearSearch} onPress={() => setText('')} />
        )
      }
    />
  );
}
