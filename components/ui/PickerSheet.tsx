import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/layout';
import { useSettled } from '@/hooks/ui/useSettled';
import { t } from '@/localization';
import { perObject } from '@/services/collections';
import { cleanTyped, foldText, search } from '@/services/typedText';
import { Button, ButtonRow } from './Button';
import type { IconName } from './Icon';
import { Remark, Row } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface PickerOption {
  value: string;
  label: string;
  detail?: string;
  /** What finds it beside its label, where that is not its detail. */
  keywords?: string;
  icon: IconName;
  tone?: Tone;
}

export interface PickerSheetProps {
  title: string;
  options: PickerOption[];
  onPick: (value: string) => void;
  onClose: () => void;
  /** Lets the admin use what they typed, and gives the value that it stands for. */
  fromTyped?: (typed: string) => string;
  /** Typed text that Enter takes as it is, though a longer option holds it: 10.0.0.1 beside 10.0.0.12. */
  isComplete?: (typed: string) => boolean;
  /** Ways to make something that is not among the options yet. */
  creators?: { label: string; onPress: (typed: string) => void }[];
}

const SEARCH_FROM = 8;
/** The search field is at the top of a tall sheet, which the keyboard never reaches. */
const TALLEST = 0.9;
const TITLE_HEIGHT = 84;
const ROW_HEIGHT = 60;
/** A keystroke draws a screenful of rows, from the top. The rest follow after a pause. */
const WHILE_TYPING = { rows: 12, pauseMs: 300 };

const searchTextOf = perObject(({ label, detail = '', keywords = detail }: PickerOption) =>
  foldText(`${label} ${keywords}`),
);

const hasSearch = ({ fromTyped, options }: PickerSheetProps): boolean =>
  fromTyped !== undefined || options.length >= SEARCH_FROM;

/** Holds the query, so that a keystroke does not draw the sheet again. */
function Options(props: PickerSheetProps): ReactElement {
  const { options, onPick, onClose, fromTyped, isComplete, creators = [] } = props;
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [query, setQuery] = useState('');
  const isTyping = useSettled(query, WHILE_TYPING.pauseMs) !== query;

  const valueOf = (text: string): string | undefined => (text === '' ? undefined : fromTyped?.(text));
  const matches = search(options, query, searchTextOf);
  const typed = valueOf(query);
  const rows: PickerOption[] =
    typed === undefined || matches.some(({ value }) => value === typed)
      ? matches
      : [...matches, { value: typed, label: t.action.use(typed), icon: 'create-outline' }];

  const pick = (value: string): void => {
    onClose();
    onPick(value);
  };
  // From the text itself, as Enter can come before the search has caught up.
  const choiceOnEnter = (text: string): string | undefined => {
    if (isComplete?.(text)) return valueOf(text);
    const found = search(options, text, searchTextOf);
    const exact = found.filter(({ value, label }) => value === valueOf(text) || label === text);
    const [only, ...others] = exact.length > 0 ? exact : found;
    return others.length > 0 ? undefined : (only?.value ?? valueOf(text));
  };
  const submit = (text: string): void => {
    const choice = choiceOnEnter(cleanTyped(text));
    if (choice !== undefined) pick(choice);
  };

  return (
    <>
      {hasSearch(props) && (
        <View style={styles.tools}>
          <SearchField
            onSearch={(text) => setQuery(cleanTyped(text))}
            hint={fromTyped ? t.policyNames.pickerHint : t.action.search}
            prepare={() => options.forEach(searchTextOf)}
            onSubmit={submit}
          />
          <ButtonRow>
            {creators.map(({ label, onPress }) => {
              const create = (): void => {
                onClose();
                onPress(query);
              };
              return <Button key={label} kind="link" icon="add" label={label} onPress={create} />;
            })}
          </ButtonRow>
        </View>
      )}
      <BottomSheetFlatList
        data={isTyping ? rows.slice(0, WHILE_TYPING.rows) : rows}
        // By place, so that a search refills the rows that are there.
        keyExtractor={(_: PickerOption, index: number) => String(index)}
        renderItem={({ item: { value, ...row } }: { item: PickerOption }) => (
          <Row {...row} onPress={() => pick(value)} />
        )}
        ListEmptyComponent={<Remark>{t.general.noMatches}</Remark>}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: space.edge,
          paddingBottom: Math.max(bottom, keyboardHeight) + space.md,
        }}
      />
    </>
  );
}

/** Open for as long as it is rendered. */
export function PickerSheet(props: PickerSheetProps): ReactElement {
  const { title, options, onClose } = props;
  const { bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const neededHeight = hasSearch(props)
    ? height
    : (TITLE_HEIGHT + Math.max(options.length, 1) * ROW_HEIGHT) * Math.max(fontScale, 1) + bottom;
  return (
    <Sheet title={title} height={Math.min(neededHeight, height * TALLEST)} onClose={onClose}>
      <Options {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ tools: { paddingHorizontal: space.edge, paddingBottom: space.xs } });
