import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { space, TILE_SIZE } from '@/constants/layout';
import { useServerId } from '@/hooks/servers/useServer';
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
  const id = useServerId();
  const { icon, tone } = CONCERN_LOOKS[concern.kind];
  const { title, detail } = concernWords(concern, context);
  const remedy = remedyFor(concern);
  return (
    <>
      <View style={styles.line}>
        <View style={styles.fill}>
          <Row
            icon={icon}
            tone={isMuted ? 'quiet' : tone}
            label={title}
            detail={detail}
            hasChevron={false}
            onPress={() => openConcern(id, concern)}
          />
        </View>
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
  fill: { flex: 1 },
  remedy: { paddingLeft: TILE_SIZE + space.md },
});
