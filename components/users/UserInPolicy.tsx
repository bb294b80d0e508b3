import type { ReactElement } from 'react';
import { PartyAccess } from '@/components/access/PartyAccess';
import { openDefinition } from '@/components/policy/links';
import { Capped } from '@/components/ui/Capped';
import { DrawnLast } from '@/components/ui/DrawnLast';
import { Loading } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useAbilities, useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { useSituation } from '@/hooks/changes/useSituation';
import { t } from '@/localization';
import { groupsOf } from '@/services/policy/edits/groups';
import { identitiesOf } from '@/services/policy/names/aliases';
import { describeProblem, parsePolicy, type PolicyDocument } from '@/services/policy/text/document';
import { membershipsOf } from '@/services/users/impact';
import type { TailnetUser } from '@/types/tailnet';
import { PolicyPlaces } from './PolicyPlaces';
import { UserGroups } from './UserGroups';

function OtherMentions({ user, document }: { user: TailnetUser; document: PolicyDocument }): ReactElement {
  const serverId = useServerId();
  const { tags, elsewhere } = membershipsOf(user, document, useAbilities().policy);
  return (
    <>
      {tags.length > 0 && (
        <Capped
          title={t.users.tagsOwned}
          items={tags}
          renderItem={({ tag, through }) => (
            <Row
              key={tag}
              icon="pricetag-outline"
              tone="tag"
              label={tag}
              detail={through && t.users.through(through)}
              onPress={() => openDefinition(serverId, { section: 'tagOwners', name: tag })}
            />
          )}
        />
      )}
      <PolicyPlaces title={t.users.elsewhere} places={elsewhere} />
    </>
  );
}

/** The user's groups, what they can reach, their tags, and every other place where the policy names them. */
export function UserInPolicy({ user, view }: { user: TailnetUser; view: TailnetView }): ReactElement {
  const { situation } = useSituation(view);
  if (!situation) return <Loading />;
  const { policy, abilities } = situation;
  if (policy.unreadable !== null)
    return <Notice tone="warning" title={t.users.policyUnknown} body={policy.unreadable} />;
  const reach = <PartyAccess kind="user" id={user.id} end="from" situation={situation} />;
  if (policy.text === '') return reach;
  const { document, problem } = parsePolicy(policy.text);
  if (problem)
    return (
      <Notice tone="warning" title={t.users.policyUnknown} body={describeProblem(policy.text, problem)} />
    );

  const groups = groupsOf(document, identitiesOf(user, abilities.policy), abilities.policy);
  return (
    <>
      <UserGroups user={user} view={view} groups={groups} situation={situation} document={document} />
      {reach}
      <DrawnLast>
        <OtherMentions user={user} document={document} />
      </DrawnLast>
    </>
  );
}
