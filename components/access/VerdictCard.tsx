import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { usePaints } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import type { Verdict } from '@/types/access';

type Shown = Verdict | 'hindered';

const LOOKS: Record<Shown, { icon: IconName; tone: Tone }> = {
  allowed: { icon: 'checkmark-circle', tone: 'good' },
  hindered: { icon: 'warning', tone: 'warning' },
  partial: { icon: 'contrast', tone: 'warning' },
  blocked: { icon: 'close-circle', tone: 'danger' },
  unknown: { icon: 'help-circle', tone: 'quiet' },
  nobody: { icon: 'remove-circle', tone: 'quiet' },
};

export function VerdictCard({ verdict, summary }: { verdict: Shown; summary: string }): ReactElement {
  const { icon, tone } = LOOKS[verdict];
  const title = t.access.verdicts[verdict];
  useAnnouncement(`${title}. ${summary}`);
  return (
    <View role="status" aria-live="polite" testID="verdict" style={[styles.card, usePaints().tint[tone]]}>
      <View style={styles.headline}>
        <Icon name={icon} tone={tone} size={28} />
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text selectable>{summary}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.gap, borderWidth: 1, borderRadius: radius.card },
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
