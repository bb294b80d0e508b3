import { useState, type ReactElement } from 'react';
import { MoveEffects } from '@/components/nodes/MoveEffects';
import { LinkButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Choices } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { NODE_FATES, type Removal } from '@/hooks/users/useRemoval';
import { t } from '@/localization';
import { NodeChecklist } from './NodeChecklist';
import { OwnerPicker } from './OwnerPicker';

/** The nodes that stand in the way of deleting a user, and what is to become of them. */
export function RemovalNodes({ removal, view }: { removal: Removal; view: TailnetView }): ReactElement {
  const { change, owned, hidden, keyed, keyedElsewhere, chosen, choice, moves, moveTo, situation, set } =
    removal;
  const { moveNodes } = useAbilities();
  const [isPicking, setPicking] = useState(false);
  const tagged = hidden.nodes ?? [];
  return (
    <>
      {owned.length + tagged.length > 0 && (
        <Notice
          tone="warning"
          title={t.users.ownsNodes}
          body={moveNodes ? t.users.ownsNodesMovable : t.users.ownsNodesFixed}
        />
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
      {moves && moveTo && situation && (
        <MoveEffects
          nodes={chosen}
          owner={moveTo}
          situation={situation}
          deletesOwner={change.deleteUser}
          expireMoved={removal.expireMoved}
          onExpireMoved={(expireMoved) => set({ expireMoved })}
        />
      )}
      {(moves ? keyed : keyedElsewhere).length > 0 && (
        <Notice
          tone="warning"
          icon="key"
          title={t.users.keysInUse((moves ? keyed : keyedElsewhere).map(({ givenName }) => givenName))}
          body={t.users.keysInUseHint}
        />
      )}
      {keyedElsewhere.length > 0 && (
        <NodeChecklist title={t.users.othersNodes} nodes={keyedElsewhere} now={view.now} {...choice} />
      )}
      {tagged.length > 0 && (
        <>
          <Notice tone="warning" icon="pricetag" title={t.users.taggedTitle} body={t.users.taggedBody} />
          <NodeChecklist nodes={tagged} now={view.now} {...choice} />
        </>
      )}
      {hidden.error !== null && (
        <Notice tone="danger" title={t.users.taggedUnknown} body={hidden.error}>
          <LinkButton label={t.action.retry} onPress={hidden.retry} />
        </Notice>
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
