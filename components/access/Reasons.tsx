import type { ReactElement } from 'react';
import { openNewRule, openPolicy, openRule } from '@/components/policy/links';
import { Button } from '@/components/ui/Button';
import { Capped } from '@/components/ui/Capped';
import { Card, Labelled } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import type { AccessRule } from '@/services/access/model/rules';
import type { Inquiry } from '@/services/access/questions/answer';
import { proposeRule } from '@/services/access/questions/proposal';
import { SSH_PORT } from '@/services/access/questions/services';
import { ruleName } from '@/services/access/words/lines';
import { nearMisses } from '@/services/access/words/misses';
import { policyAllows, reasonsFor, type ChainLink, type RuleNote } from '@/services/access/words/reasons';
import { parsePolicy } from '@/services/policy/text/document';
import { ruleTitle } from '@/services/policy/text/rules';
import type { Obstacle } from '@/types/access';
import { AccessLine } from './AccessLine';
import { Chain, type ChainStep } from './Chain';
import { openerFor } from './links';
import { Obstacles } from './Obstacles';

interface ReasonsProps {
  inquiry: Inquiry;
  obstacles: Obstacle[];
  policyText: string;
  numbering: 'saved' | 'draft';
  offersRule: boolean;
}

/** Why an answer is as it is, and the rule that would change it. */
export function Reasons({
  inquiry,
  obstacles,
  policyText,
  numbering,
  offersRule,
}: ReasonsProps): ReactElement {
  const serverId = useServerId();
  const { question, answer, model } = inquiry;
  const { chain, rules } = reasonsFor(inquiry);
  const lacksRule = (answer.verdict === 'blocked' || answer.verdict === 'partial') && !policyAllows(inquiry);
  const lacksSshPort = obstacles.some(({ kind }) => kind === 'sshPortClosed');
  const wanted = lacksRule ? question : lacksSshPort && { ...question, service: SSH_PORT };
  const proposal = offersRule && wanted && proposeRule(wanted, answer.asked.families, model);

  const titleOf = (rule: AccessRule): string => {
    const { document } = parsePolicy(policyText);
    return rule.place && document ? ruleTitle(document, rule.place) : '';
  };
  const open = (rule: AccessRule) => () =>
    rule.place ? openRule(serverId, rule.place, numbering) : openPolicy(serverId);
  const toStep = (link: ChainLink): ChainStep => {
    if (!('rule' in link))
      return { ...link, isRule: false, onPress: link.party && openerFor(serverId, link.party) };
    const [name, title] = [ruleName(link.rule), titleOf(link.rule)];
    return { lead: title ? name : undefined, name: title || name, isRule: true, onPress: open(link.rule) };
  };
  const ruleList = (title: string, notes: RuleNote[], isMiss: boolean): ReactElement | false =>
    notes.length > 0 && (
      <Capped
        title={title}
        items={notes}
        renderItem={({ rule, note }) => (
          <AccessLine
            key={ruleName(rule)}
            icon={isMiss ? 'close' : 'checkmark'}
            tone={isMiss ? 'danger' : 'good'}
            title={[ruleName(rule), titleOf(rule)].filter(Boolean).join(' · ')}
            detail={note}
            notes={[]}
            onPress={open(rule)}
          />
        )}
      />
    );

  const mayHideTags = model.abilities.access.askedTagsFollowPolicy && model.policy.tagOwners.size > 0;
  return (
    <>
      <Obstacles obstacles={obstacles} />
      {chain.length > 0 && (
        <Labelled title={t.access.how}>
          <Card>
            <Chain steps={chain.map(toStep)} />
          </Card>
        </Labelled>
      )}
      {ruleList(chain.length > 0 ? t.access.alsoBy : t.access.allowedBy, rules, false)}
      {lacksRule && ruleList(t.access.misses, nearMisses(inquiry), true)}
      {proposal && (
        <Button
          kind="main"
          icon="add"
          label={t.access.offer}
          onPress={() => openNewRule(serverId, proposal.content, proposal.section)}
        />
      )}
      <Text variant="caption" tone="faint">
        {mayHideTags ? `${t.access.finePrint} ${t.access.hiddenTags}` : t.access.finePrint}
      </Text>
    </>
  );
}
