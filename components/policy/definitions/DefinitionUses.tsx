import type { ReactElement } from 'react';
import { openAccessCheck } from '@/components/access/links';
import { openNode } from '@/components/links';
import { openAutoApproval, openDefinition, openPolicyText, openRule } from '@/components/policy/links';
import { ALIAS_LOOKS, SECTION_LOOKS, TEXT_LOOK } from '@/components/policy/looks';
import { Button } from '@/components/ui/Button';
import { Capped } from '@/components/ui/Capped';
import { Remark, Row } from '@/components/ui/Row';
import { useFormSetting } from '@/hooks/policy/useFormSource';
import { useKnownPolicy } from '@/hooks/policy/usePolicy';
import { t } from '@/localization';
import { nodeAt, nodesWithTag } from '@/services/policy/names/meanings';
import type { Mention } from '@/services/policy/names/mentions';
import { holderName, onePerHolder, usesOf } from '@/services/policy/names/references';
import { parsePolicy } from '@/services/policy/text/document';
import { ruleAt, ruleTitle } from '@/services/policy/text/rules';
import type { Definition } from '@/types/policy';

function UseRow({ use }: { use: Mention }): ReactElement {
  const { serverId, document, isCurrent } = useFormSetting();
  const { section, under, entry, node } = use;
  const label = holderName(use);
  switch (section) {
    case 'acls':
    case 'grants':
    case 'ssh': {
      const place = { section, index: entry?.index ?? 0 };
      const { src = [], dst = [] } = ruleAt(document, place) ?? {};
      const detail = ruleTitle(document, place) || t.policy.flow(src, dst);
      const open = (): void => openRule(serverId, place, 'draft');
      return <Row {...SECTION_LOOKS[section]} label={label} detail={detail} onPress={open} />;
    }
    case 'groups':
    case 'tagOwners':
      return (
        <Row
          {...SECTION_LOOKS[section]}
          label={label}
          onPress={() => openDefinition(serverId, { section, name: under })}
        />
      );
    case 'autoApprovers':
      return (
        <Row {...SECTION_LOOKS[section]} label={label} onPress={() => openAutoApproval(serverId, under)} />
      );
    default:
      return (
        <Row
          {...TEXT_LOOK}
          label={label}
          onPress={isCurrent ? () => openPolicyText(serverId, node.offset) : undefined}
        />
      );
  }
}

/** Where the policy uses a group, a tag or a host. */
export function DefinitionUses({ definition }: { definition: Definition }): ReactElement {
  const { document, scope } = useFormSetting();
  const uses = onePerHolder(usesOf(document, definition, scope.dialect));
  return (
    <Capped
      title={t.policyForm.usedIn}
      items={uses}
      renderItem={(use) => <UseRow key={use.node.offset} use={use} />}
    >
      {uses.length === 0 && <Remark>{t.policyForm.notUsed}</Remark>}
    </Capped>
  );
}

/** The nodes that carry a tag, or the node that a host stands for. */
export function DefinitionNodes({
  definition: { section, name },
}: {
  definition: Definition;
}): ReactElement | null {
  const { serverId, scope } = useFormSetting();
  if (section === 'groups') return null;
  const isTag = section === 'tagOwners';
  const nodes = isTag
    ? nodesWithTag(scope.nodes, name)
    : [nodeAt(scope.nodes, scope.model.hosts.get(name) ?? '') ?? []].flat();
  if (!isTag && nodes.length === 0) return null;
  return (
    <Capped
      title={t.policyForm.nodes[section]}
      items={nodes}
      renderItem={({ id, givenName, ipAddresses }) => (
        <Row
          key={id}
          {...ALIAS_LOOKS.address}
          label={givenName}
          detail={ipAddresses[0]}
          onPress={() => openNode(serverId, id)}
        />
      )}
    >
      {nodes.length === 0 && <Remark>{t.policyForm.noCarriers}</Remark>}
    </Capped>
  );
}

/** Check access answers for the saved policy, so it is offered only for a name that is in it. */
export function CheckAccessButton({
  definition: { section, name },
}: {
  definition: Definition;
}): ReactElement | null {
  const { serverId } = useFormSetting();
  const saved = parsePolicy(useKnownPolicy().policy?.text ?? '').document;
  if (!saved?.model[section].has(name)) return null;
  const ends = {
    groups: { from: { kind: 'group', id: name } },
    tagOwners: { to: { kind: 'tag', id: name } },
    hosts: { to: { kind: 'host', id: name } },
  } as const;
  return (
    <Button
      icon="swap-horizontal"
      label={t.access.check}
      onPress={() => openAccessCheck(serverId, ends[section])}
    />
  );
}
