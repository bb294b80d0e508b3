import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { PickerSheet, type PickerSheetProps } from '@/components/ui/PickerSheet';
import { EntryList, withValue, type EntryListProps } from './EntryList';

interface WordListProps
  extends
    Pick<EntryListProps, 'title' | 'addLabel' | 'entries' | 'onChange'>,
    Pick<PickerSheetProps, 'fromTyped' | 'isComplete'> {
  icon: IconName;
  suggestions: string[];
  hints: Partial<Record<string, string>>;
}

/** A list of values that name nothing in the tailnet, such as login names or ports. */
export function WordList({
  icon,
  suggestions,
  hints,
  fromTyped,
  isComplete,
  ...list
}: WordListProps): ReactElement {
  const listed = new Set(list.entries.map(({ value }) => value));
  const options = suggestions
    .filter((value) => !listed.has(value))
    .map((value) => ({ value, icon, label: value, detail: hints[value] }));
  return (
    <EntryList
      {...list}
      rowOf={(value) => ({ icon, tone: 'quiet', label: value, detail: hints[value] })}
      renderPicker={(close) => (
        <PickerSheet
          {...{ options, fromTyped, isComplete }}
          title={list.addLabel}
          onPick={(value) => list.onChange(withValue(list.entries, value))}
          onClose={close}
        />
      )}
    />
  );
}
