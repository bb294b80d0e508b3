import { Checkbox } from '@/components/ui/Field';
import type { NoticeItem } from '@/components/ui/Notices';
import { t } from '@/localization';
import { routerCautions } from '@/services/nodes/cautions';
import { moveEffect, tagsLostByMove } from '@/services/nodes/moves';
import type { Situation } from '@/services/users/impact';
import type { TailnetNode, TailnetUser } from '@/types/tailnet';
import { asWarnings } from './warnings';

interface Move {
  nodes: TailnetNode[];
  owner: TailnetUser;
  situation: Situation;
  /** The old owner is deleted too, and their access with them. */
  deletesOwner?: boolean;
  expireMoved: boolean;
  onExpireMoved: (expireMoved: boolean) => void;
}

/** What a move does that the admin would not expect. */
export function moveNotices(move: Move): (NoticeItem | false)[] {
  const { nodes, owner, situation, deletesOwner, expireMoved, onExpireMoved } = move;
  const losses = nodes.flatMap((node) => {
    const tags = tagsLostByMove(node, owner, situation);
    return tags.length > 0 ? [t.nodes.losesTags(node.givenName, tags)] : [];
  });
  return [
    losses.length > 0 && { tone: 'warning', title: losses.join('\n'), body: t.nodes.losesTagsHint },
    moveEffect(situation) === 'restart' && {
      tone: 'warning',
      title: deletesOwner ? t.nodes.moveLagsWithoutOwner : t.nodes.moveLags,
      control: !deletesOwner && (
        <Checkbox
          label={t.nodes.expireMoved(nodes.length)}
          isChecked={expireMoved}
          onChange={onExpireMoved}
        />
      ),
    },
    ...asWarnings(expireMoved && !deletesOwner ? routerCautions('expire', nodes, situation) : []),
  ];
}
