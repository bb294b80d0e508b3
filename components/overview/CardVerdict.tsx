import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ServerScope } from '@/components/servers/ServerScope';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/layout';
import { useAttention } from '@/hooks/overview/useAttention';
import { useCopyWhenDown } from '@/hooks/overview/useCopyWhenDown';
import { useTailnet, type TailnetView } from '@/hooks/servers/useServer';
import { usePaints } from '@/hooks/ui/usePalette';
import { concernWords } from '@/services/overview/wording';
import type { Server } from '@/types/server';
import { verdictOf } from './looks';

function Strip({ view }: { view: TailnetView }): ReactElement {
  const attention = useAttention(view);
  const { icon, tone, title } = verdictOf(attention);
  const [worst] = attention.active;
  return (
    <View style={[styles.strip, usePaints().tint[tone]]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {worst && attention.isFresh && (
          <Text variant="caption" tone="quiet" numberOfLines={2}>
            {concernWords(worst, attention.context).title}
          </Text>
        )}
      </View>
    </View>
  );
}

function WithData(): ReactElement | null {
  const view = useTailnet();
  return view && <Strip view={view} />;
}

/** The Overview's status on a server's card, with the worst of what needs attention. */
export function CardVerdict({ server }: { server: Server }): ReactElement {
  useCopyWhenDown(server);
  return (
    <ServerScope key={server.id} server={server}>
      <WithData />
    </ServerScope>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
  },
  texts: { flex: 1 },
});
