import type { ReactElement, ReactNode } from 'react';
import { openPolicy, openRule } from '@/components/policy/links';
import { Capped } from '@/components/ui/Capped';
import { Remark } from '@/components/ui/Row';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { accessModelOf } from '@/services/access/model/model';
import { reachOf } from '@/services/access/questions/reach';
import { describeReachLine } from '@/services/access/words/lines';
import type { Situation } from '@/services/users/impact';
import type { Question } from '@/types/access';
import { AccessLine } from './AccessLine';

interface ReachListProps extends Partial<Question> {
  situation: Situation;
  numbering?: 'saved' | 'draft';
  /** How many lines to show at first. */
  first?: number;
  /** Rows that follow the list. */
  children?: ReactNode;
}

const LOOKS = {
  outward: { title: t.access.canReach, empty: t.access.reachesNothing, icon: 'arrow-forward' },
  inward: { title: t.access.reachableBy, empty: t.access.reachedByNobody, icon: 'arrow-back' },
  between: { title: t.access.between, empty: t.access.nothingBetween, icon: 'checkmark' },
} as const;

/** All that is allowed from one party, to one, or between two. Each line opens its rule. */
export function ReachList({
  from,
  to,
  service,
  situation,
  numbering,
  first,
  children,
}: ReachListProps): ReactElement {
  const serverId = useServerId();
  const model = accessModelOf(situation);
  const reach = reachOf({ from, to, service }, model);
  const { title, empty, icon } = LOOKS[from && to ? 'between' : from ? 'outward' : 'inward'];
  return (
    <Capped
      title={title}
      first={first}
      items={reach.lines}
      renderItem={(line) => {
        const place = line.rule.place;
        const isLogin = place?.section === 'ssh';
        return (
          <AccessLine
            key={reach.lines.indexOf(line)}
            icon={isLogin ? 'terminal-outline' : icon}
            tone={isLogin ? 'tag' : 'accent'}
            {...describeReachLine(line, reach, model, situation.tailnet)}
            onPress={() => (place ? openRule(serverId, place, numbering) : openPolicy(serverId))}
          />
        );
      }}
    >
      {reach.lines.length + reach.doubts.length === 0 && <Remark>{empty}</Remark>}
      {reach.doubts.map((doubt) => (
        <Remark key={doubt}>{t.access.mayBeMore(doubt)}</Remark>
      ))}
      {children}
    </Capped>
  );
}
