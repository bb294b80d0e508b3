import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { TextTone } from '@/constants/colors';
import { space } from '@/constants/layout';
import { usePalette } from '@/hooks/ui/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type StepLook = 'waiting' | 'running' | 'done' | 'warning' | 'failed' | 'skipped';

interface StepLineProps {
  label: string;
  look: StepLook;
  /** The state in words, for screen readers. */
  state: string;
  note?: string;
}

const MARKS: Record<Exclude<StepLook, 'running'>, { name: IconName; tone: TextTone }> = {
  waiting: { name: 'ellipse-outline', tone: 'faint' },
  done: { name: 'checkmark-circle', tone: 'good' },
  warning: { name: 'warning', tone: 'warning' },
  failed: { name: 'close-circle', tone: 'danger' },
  skipped: { name: 'remove-circle-outline', tone: 'faint' },
};

export function StepLine({ label, look, state, note }: StepLineProps): ReactElement {
  const { accent } = usePalette();
  return (
    <View style={styles.line}>
      <View accessible role="img" aria-label={`${label}: ${state}`}>
        {look === 'running' ? (
          <ActivityIndicator size="small" color={accent} aria-hidden />
        ) : (
          <Icon {...MARKS[look]} size={20} />
        )}
      </View>
      <View style={styles.texts}>
        <Text
          variant="label"
          tone={look === 'waiting' || look === 'skipped' ? 'faint' : 'strong'}
          style={styles.text}
        >
          {label}
        </Text>
        {!!note && (
          <Text
            variant="caption"
            tone={look === 'failed' ? 'danger' : 'quiet'}
            selectable
            style={styles.text}
          >
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md, paddingVertical: space.sm + 2 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  text: { maxWidth: '100%' },
});
