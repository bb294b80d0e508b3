import BottomSheet, {
  BottomSheetBackdrop,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/layout';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { makeWayForOverlay } from '@/stores/device/toast';
import { IconButton } from './Button';
import { guarded, Steady } from './TapGuard';
import { Text } from './Text';

interface SheetProps {
  title: string;
  height: number;
  onClose: () => void;
  children: ReactNode;
}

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
        style={styles.fill}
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
export function Sheet({ title, height, onClose, children }: SheetProps): ReactElement {
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    Keyboard.dismiss();
    return makeWayForOverlay();
  }, []);
  useBackButton(onClose);

  return (
    <Portal>
      <BottomSheet
        snapPoints={[height]}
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
        <Steady isNew look={title} role="dialog" aria-modal aria-label={title} style={styles.fill}>
          <View style={styles.titleRow}>
            <Text variant="heading" role="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t.action.close} onPress={onClose} />
          </View>
          {children}
        </Steady>
      </BottomSheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ground: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, pointerEvents: 'none' },
  handle: { alignSelf: 'center', width: 36, height: 4, marginVertical: space.sm + 2, borderRadius: 2 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.edge,
    paddingBottom: space.xs,
  },
});
