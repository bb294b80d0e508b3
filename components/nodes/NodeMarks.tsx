import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/layout';
import { MARK_KINDS, type MarkKind, type Marks } from '@/services/nodes/marks';

const LOOKS: Record<MarkKind, { name: IconName; tone: Tone }> = {
  router: { name: 'git-network-outline', tone: 'accent' },
  exitNode: { name: 'globe-outline', tone: 'accent' },
  pending: { name: 'alert-circle-outline', tone: 'warning' },
  expiring: { name: 'hourglass-outline', tone: 'warning' },
  sortedBy: { name: 'calendar-outline', tone: 'quiet' },
};

export function NodeMarks(marks: Marks): ReactElement | null {
  const kinds = MARK_KINDS.filter((kind) => marks[kind] !== undefined);
  if (kinds.length === 0) return null;
  return (
    <View style={styles.marks}>
      {kinds.map((kind) => (
        <Text key={kind} variant="pill" tone={LOOKS[kind].tone} style={styles.mark}>
          <Icon {...LOOKS[kind]} size={12} /> {marks[kind]}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
  mark: { maxWidth: '100%' },
});
