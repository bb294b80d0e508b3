import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, TILE_SIZE } from '@/constants/layout';
import { useServer } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { canMute, type Concern } from '@/services/overview/concerns';
import { concernWords, type WordingContext } from '@/services/overview/wording';
import { showToast } from '@/stores/device/toast';
import { setMuted } from '@/stores/overview/notes';
import { openConcern } from './links';
import { CONCERN_LOOKS } from './looks';
import { remedyFor } from './Remedies';

interface ConcernRowProps {
  concern: Concern;
  context: WordingContext;
  isMuted?: boolean;
}

function mute(serverId: string, ids: string[]): void {
  void setMuted(serverId, ids, true);
  const undo = (): void => void setMuted(serverId, ids, false);
  showToast(t.attention.nowMuted, { action: { label: t.change.undo, onPress: undo } });
}

export function ConcernRow({ concern, context, isMuted = false }: ConcernRowProps): ReactElement {
  const { id } = useServer();
  const { icon, tone } = CONCERN_LOOKS[concern.kind];
  const { title, detail } = concernWords(concern, context);
  const remedy = remedyFor(concern);
  return (
    <>
      <View style={styles.line}>
        <Touchable testID="concern-row" onPress={() => openConcern(id, concern)} style={styles.main}>
          <IconTile name={icon} tone={isMuted ? 'quiet' : tone} />
          <View style={styles.texts}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" tone="faint">
              {detail}
            </Text>
          </View>
        </Touchable>
        {canMute(concern) && (
          <IconButton
            icon={isMuted ? 'notifications-outline' : 'notifications-off-outline'}
            tone={isMuted ? 'accent' : 'faint'}
            label={isMuted ? t.attention.unmute(title) : t.attention.mute(title)}
            onPress={() => (isMuted ? void setMuted(id, [concern.id], false) : mute(id, [concern.id]))}
          />
        )}
      </View>
      {remedy && <View style={styles.remedy}>{remedy}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm + 2,
    paddingRight: space.xs,
    borderRadius: radius.tile,
  },
  texts: { flex: 1, gap: 2 },
  remedy: { paddingLeft: TILE_SIZE + space.md },
});
