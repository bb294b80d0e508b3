import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openAutoApproval, openDefinition, openRule } from '@/components/policy/links';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { t } from '@/localization';
import { describeDefinition, type NameScope } from '@/services/policy/names/meanings';
import { onePerHolder, usesOf } from '@/services/policy/names/references';
import { approvalName, type AutoApproval } from '@/services/policy/text/approvers';
import type { PolicyDocument } from '@/services/policy/text/document';
import { ruleAt, ruleName, ruleNoun, ruleTitle } from '@/services/policy/text/rules';
import type { Definition, RulePlace } from '@/types/policy';
import { CardFrame, type CardState } from './CardFrame';
import { NamePills } from './NamePills';
import { RuleFlow } from './RuleFlow';

interface CardProps extends CardState {
  serverId: string;
  document: PolicyDocument;
  scope: NameScope;
}

const captionOf = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' · ');

interface RuleCardProps extends CardProps {
  place: RulePlace;
  onMore: (place: RulePlace) => void;
}

export const RuleCard = memo(function RuleCard({
  place,
  onMore,
  serverId,
  document,
  scope,
  ...state
}: RuleCardProps): ReactElement | null {
  const rule = ruleAt(document, place);
  if (!rule) return null;
  const name = ruleName(place);
  const noun = ruleNoun(place);
  const title = ruleTitle(document, place);
  const more = (
    <IconButton icon="ellipsis-horizontal" label={t.policy.more(noun)} onPress={() => onMore(place)} />
  );
  return (
    <>
      {rule.heading !== '' && (
        <Text variant="label" tone="quiet" numberOfLines={3} style={styles.heading}>
          {rule.heading}
        </Text>
      )}
      <CardFrame
        {...state}
        title={title || name}
        caption={captionOf(title && name, rule.action, rule.checkPeriod, rule.proto)}
        noun={noun}
        onOpen={() => openRule(serverId, place, 'draft')}
        tool={state.isEditable && more}
      >
        <RuleFlow rule={rule} section={place.section} scope={scope} serverId={serverId} />
      </CardFrame>
    </>
  );
});

/** A group, a tag or a host. */
export const DefinitionCard = memo(function DefinitionCard({
  definition,
  serverId,
  document,
  scope,
  ...state
}: CardProps & { definition: Definition }): ReactElement {
  const { section, name } = definition;
  const isHost = section === 'hosts';
  const uses = onePerHolder(usesOf(document, definition, scope.dialect));
  const about = isHost ? t.policy.kinds.hosts : describeDefinition(definition, scope);
  return (
    <CardFrame
      {...state}
      title={name}
      caption={captionOf(about, t.policy.useCount(uses.length))}
      noun={name}
      onOpen={() => openDefinition(serverId, definition)}
    >
      <NamePills
        values={[document.model[section].get(name) ?? []].flat()}
        place={isHost ? 'acls.src' : section}
        scope={scope}
        serverId={serverId}
      />
    </CardFrame>
  );
});

export const ApprovalCard = memo(function ApprovalCard({
  approval: { route, approvers },
  serverId,
  scope,
  ...state
}: Omit<CardProps, 'document'> & { approval: AutoApproval }): ReactElement {
  return (
    <CardFrame
      {...state}
      title={approvalName(route)}
      caption={t.policyForm.approvers}
      noun={approvalName(route)}
      onOpen={() => openAutoApproval(serverId, route)}
    >
      <NamePills values={approvers} place="autoApprovers" scope={scope} serverId={serverId} />
    </CardFrame>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs, paddingTop: space.xs, paddingBottom: space.sm },
});
