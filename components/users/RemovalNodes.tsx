import { useState, type ReactElement } from 'react';
import { moveNotices } from '@/components/nodes/moveNotices';
import { LinkButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import type { NoticeItem } from '@/components/ui/Notices';
import { Choices } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { NODE_FATES, type Removal } from '@/hooks/users/useRemoval';
import { t } from '@/localization';
import { NodeChecklist } from './NodeChecklist';
import { OwnerPicker } from './OwnerPicker';

/** What the admin has to know about the fate that they chose for the nodes. */
export function nodeNotices(removal: Removal): (NoticeItem | false)[] {
  const { change, hidden, chosen, moves, moveTo, situation, expireMoved, set } = removal;
  const keyed = (moves ? removal.keyed : removal.keyedElsewhere).map(({ givenName }) => givenName);
  const move = moves &&
    moveTo &&
    situation && {
      nodes: chosen,
      owner: moveTo,
      situation,
      deletesOwner: change.deleteUser,
      expireMoved,
      onExpireMoved: (isWanted: boolean) => set({ expireMoved: isWanted }),
    };
  return [
    ...(move ? moveNotices(move) : []),
    keyed.length > 0 && { tone: 'warning', title: t.users.keysInUse(keyed), body: t.users.keysInUseHint },
    hidden.error !== null && {
      tone: 'danger',
      title: t.users.taggedUnknown,
      body: hidden.error,
      control: <LinkButton label={t.action.retry} onPress={hidden.retry} />,
    },
  ];
}

/** The nodes that stand in the way of deleting a user, and what is to become of them. */
export function RemovalNodes({ removal, view }: { removal: Removal; view: TailnetView }): ReactElement {
  const { change, owned, hidden, keyedElsewhere, choice, moves, moveTo, set } = removal;
  const { moveNodes } = useAbilities();
  const [isPicking, setPicking] = useState(false);
  const tagged = hidden.nodes ?? [];
  return (
    <>
      {owned.length + tagged.length > 0 && (
        <>
          <Text variant="name" role="heading">
            {t.users.ownsNodes}
          </Text>
          {!moveNodes && <Text tone="quiet">{t.users.ownsNodesFixed}</Text>}
        </>
      )}
      {owned.length > 0 && <NodeChecklist title={t.users.nodes} nodes={owned} now={view.now} {...choice} />}
      {removal.canMove && (
        <Choices
          label={t.users.nodeFate}
          options={NODE_FATES}
          labels={t.users.fates}
          chosen={removal.fate}
          onChoose={(fate) => set({ fate })}
        />
      )}
      {moves && (
        <Section>
          <Row
            icon="person-outline"
            label={t.users.newOwner}
            value={moveTo ? view.directory.labelOf(moveTo) : t.users.choose}
            onPress={() => setPicking(true)}
          />
        </Section>
      )}
      {keyedElsewhere.length > 0 && (
        <NodeChecklist title={t.users.othersNodes} nodes={keyedElsewhere} now={view.now} {...choice} />
      )}
      {tagged.length > 0 && (
        <>
          <NodeChecklist title={t.users.taggedTitle} nodes={tagged} now={view.now} {...choice} />
          <Text variant="caption" tone="quiet">
            {t.users.taggedBody}
          </Text>
        </>
      )}
      {isPicking && (
        <OwnerPicker
          title={t.users.newOwner}
          view={view}
          exceptId={change.user.id}
          onPick={(owner) => set({ moveTo: owner })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
