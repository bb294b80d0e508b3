import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { useAfterPaint } from '@/hooks/ui/useAfterPaint';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import type { Situation } from '@/services/users/impact';
import type { Party } from '@/types/access';
import { openAccessCheck } from './links';
import { ReachList } from './ReachList';

const FIRST_LINES = 5;

interface PartyAccessProps extends Party {
  end: 'from' | 'to';
  situation: Situation;
}

/** "Can reach" or "Reachable by" on a details screen, with the way on to a question. */
export function PartyAccess({ kind, id, end, situation }: PartyAccessProps): ReactElement | null {
  const serverId = useServerId();
  const due = useAfterPaint(situation);
  const ends = { [end]: { kind, id } };
  if (!due) return null;
  return (
    <ReachList {...ends} situation={due} first={FIRST_LINES}>
      <Row
        icon="git-compare-outline"
        label={t.access.check}
        detail={t.access.checkHint[end]}
        onPress={() => openAccessCheck(serverId, ends)}
      />
    </ReachList>
  );
}
