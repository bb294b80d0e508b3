import { memo, Suspense, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Loading } from '@/components/ui/Hero';
import { radius } from '@/constants/layout';
import { typeScale } from '@/constants/typography';
import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import type { CodeViewProps } from './CodeView';
import { LazyCodeView } from './LazyCodeView';

/** The editor scrolls by itself, and the screen makes room for the keyboard. Changing one of these can reload the page. */
const WEB_VIEW = {
  scrollEnabled: false,
  bounces: false,
  automaticallyAdjustContentInsets: false,
  contentInsetAdjustmentBehavior: 'never',
  hideKeyboardAccessoryView: true,
  style: { flex: 1 },
} as const;

type CodeFrameProps = Omit<CodeViewProps, 'label' | 'palette' | 'fontFamily' | 'fontSize' | 'dom'>;

/** Keep its props unchanged while the admin types: each render sends them all to the page. */
export const CodeFrame = memo(function CodeFrame(props: CodeFrameProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { fontFamily, fontSize } = typeScale.mono;
  return (
    <View style={[styles.frame, { backgroundColor: palette.field, borderColor: palette.hairline }]}>
      <Suspense fallback={<Loading />}>
        <LazyCodeView
          {...props}
          label={t.policy.textLabel}
          palette={palette}
          fontFamily={fontFamily}
          // Android's web view follows the system's text size by itself.
          fontSize={fontSize * (Platform.OS === 'ios' ? Math.min(fontScale, 2) : 1)}
          dom={WEB_VIEW}
        />
      </Suspense>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, borderWidth: 1.5, borderRadius: radius.field, overflow: 'hidden' },
});
