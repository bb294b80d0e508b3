import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFlatList,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Tone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { cleanTyped, foldText, search } from '@/services/typedText';
import { hidePassingToast } from '@/stores/device/toast';
import { IconButton } from './Button';
import type { IconName } from './Icon';
import { Remark, Row } from './Row';
import { SearchField } from './SearchField';
import { guarded, Steady } from './TapGuard';
import { Text } from './Text';

export interface PickerOption {
  value: string;
  label: string;
  detail?: string;
  icon: IconName;
  tone?: Tone;
}

interface PickerSheetProps {
  title: string;
  options: PickerOption[];
  onPick: (value: string) => void;
  onClose: () => void;
  /** Lets the admin use what they typed, and gives the value that it stands for. */
  fromTyped?: (typed: string) => string;
}

const SEARCH_FROM = 8;

// The tap that opened the sheet may have been half of a double tap.
const Backdrop = (props: BottomSheetBackdropProps): ReactElement => {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    >
      <Pressable
        role="button"
        aria-label={t.action.dismiss}
        onPress={guarded(() => close())}
        style={styles.sheet}
      />
    </BottomSheetBackdrop>
  );
};

// The library's own ground and handle tell screen readers that they are sliders.
const Ground = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, styles.ground, { backgroundColor: usePalette().field }]} />
);
const Handle = (): ReactElement => <View style={[styles.handle, { backgroundColor: usePalette().faint }]} />;

/** Open for as long as it is rendered. */
export function PickerSheet({ title, options, onPick, onClose, fromTyped }: PickerSheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [query, setQuery] = useState('');

  useEffect(() => {
    Keyboard.dismiss();
    hidePassingToast();
  }, []);
  useBackButton(onClose);

  const hasSearch = fromTyped !== undefined || options.length >= SEARCH_FROM;
  const texts = new Map(
    options.map((option) => [option, foldText(`${option.label} ${option.detail ?? ''}`)]),
  );
  const matches = search(options, query, (option) => texts.get(option) ?? '');
  const typed = cleanTyped(query) && fromTyped?.(cleanTyped(query));
  const isNew = !!typed && !matches.some(({ value }) => value === typed);
  const rows: PickerOption[] = isNew
    ? [...matches, { value: typed, label: t.action.use(typed), icon: 'create-outline' }]
    : matches;
  const pick = (value: string): void => {
    onClose();
    onPick(value);
  };

  return (
    <Portal>
      <BottomSheet
        // The search field is at the top of a tall sheet, which the keyboard never reaches.
        snapPoints={[hasSearch ? '90%' : '50%']}
        enableDynamicSizing={false}
        enablePanDownToClose
        topInset={top}
        onClose={onClose}
        // Otherwise iOS reads the whole sheet as one control.
        accessible={false}
        accessibilityRole="none"
        backdropComponent={Backdrop}
        backgroundComponent={Ground}
        handleComponent={Handle}
      >
        <Steady isNew look={title} role="dialog" aria-modal aria-label={title} style={styles.sheet}>
          <View style={styles.top}>
            <View style={styles.titleRow}>
              <Text variant="heading" role="heading" style={styles.sheet}>
                {title}
              </Text>
              <IconButton icon="close" label={t.action.close} onPress={onClose} />
            </View>
            {hasSearch && (
              <SearchField
                onSearch={setQuery}
                hint={fromTyped ? t.policy.pickerHint : t.action.search}
                onSubmit={fromTyped && ((text) => cleanTyped(text) && pick(fromTyped(cleanTyped(text))))}
              />
            )}
          </View>
          <BottomSheetFlatList
            data={rows}
            keyExtractor={({ value }: PickerOption) => value}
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
        </Steady>
      </BottomSheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  ground: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, pointerEvents: 'none' },
  handle: { alignSelf: 'center', width: 36, height: 4, marginVertical: space.sm + 2, borderRadius: 2 },
  top: { paddingHorizontal: space.edge, paddingBottom: space.sm, gap: space.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
});
