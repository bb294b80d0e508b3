import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { LineWords } from '@/services/access/words/lines';

interface AccessLineProps extends LineWords {
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
}

/** One thing that is allowed, gained or lost. */
export function AccessLine({ icon, tone, title, detail, notes, onPress }: AccessLineProps): ReactElement {
  const content = (
    <>
      <View style={styles.icon}>
        <Icon name={icon} tone={tone} />
      </View>
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="quiet">
          {detail}
        </Text>
        {notes.map((note) => (
          <Text key={note} variant="caption" tone="warning">
            {note}
          </Text>
        ))}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.line}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.line}>
      {content}
      <Icon name="chevron-forward" tone="faint" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm + 2, paddingVertical: space.sm + 2 },
  icon: { alignSelf: 'flex-start' },
  texts: { flex: 1, gap: 2 },
});
