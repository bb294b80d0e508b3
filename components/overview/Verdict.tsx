import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/layout';
import type { Attention } from '@/hooks/overview/useAttention';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { usePaints } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { formatRecent, timeAgo } from '@/services/time';
import { verdictOf } from './looks';

/** The one large status that the Overview leads with. */
export function Verdict({ attention, view }: { attention: Attention; view: TailnetView }): ReactElement {
  const { fetchedAt, serverTime } = view.tailnet;
  const { tested } = useAbilities();
  const { icon, tone, title } = verdictOf(attention);
  const tint = usePaints().tint[tone];
  return (
    <View style={styles.verdict}>
      <View style={[tint, styles.halo]}>
        <View style={[styles.disc, tint]}>
          <Icon name={icon} tone={tone} size={30} />
        </View>
      </View>
      <Text variant="title" role="heading" aria-live="polite" centered style={styles.line}>
        {title}
      </Text>
      <Text variant="caption" tone="faint" centered style={styles.line}>
        {attention.isFresh
          ? t.attention.checked(formatRecent(fetchedAt, fetchedAt))
          : t.attention.asOf(timeAgo(serverTime, view.now))}
      </Text>
      {!tested && <Pill tone="warning" label={t.server.untested} />}
    </View>
  );
}

const DISC_SIZE = 60;

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', gap: space.xs, paddingBottom: space.xs },
  halo: {
    marginBottom: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.round,
    backgroundColor: 'transparent',
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
  },
  line: { alignSelf: 'stretch' },
});
