import { t } from '@/localization';
import type { AccessModel } from '@/services/access/model/model';
import { isExitPrefix } from '@/services/nodes/routes';
import { parsePolicy } from '@/services/policy/text/document';
import { fieldOf, membersOf, textsOf } from '@/services/policy/text/tree';
import { liesInside, subnetBits } from '@/services/routes/addresses';

/** The nodes with a pending route that the policy's `autoApprovers` cover. */
function awaitingAutoApproval(text: string, model: AccessModel): string[] {
  const section = fieldOf(parsePolicy(text).document?.root, 'autoApprovers');
  const entries = [
    { approvers: textsOf(fieldOf(section, 'exitNode')), fits: isExitPrefix },
    ...membersOf(fieldOf(section, 'routes')).map(({ key, value }) => ({
      approvers: textsOf(value),
      fits: (route: string) => !isExitPrefix(route) && liesInside(subnetBits(route), subnetBits(key)),
    })),
  ];
  const waiting = entries.flatMap(({ approvers, fits }) =>
    approvers
      .flatMap((alias) => model.points.nodesIn(model.sideOf(alias).points))
      .filter((node) =>
        node.availableRoutes.some((route) => !node.approvedRoutes.includes(route) && fits(route)),
      ),
  );
  return [...new Set(waiting.map(({ givenName }) => givenName))];
}

/** The tags in use that someone with a device may newly hand out. */
function newlyOwnedTags(before: AccessModel, after: AccessModel): string[] {
  if (!after.abilities.access.askedTagsFollowPolicy) return [];
  const isInUse = (tag: string): boolean =>
    after.permits.some(({ rule, target }) => target === tag || rule.sources.includes(tag));
  return [...after.policy.tagOwners.keys()].filter((tag) => {
    const earlier = new Set(before.owners.ownersOfTag(tag).map(({ id }) => id));
    const newOwners = after.owners.ownersOfTag(tag).filter(({ id }) => !earlier.has(id));
    return newOwners.some(({ id }) => after.owners.devicesOf(id).length > 0) && isInUse(tag);
  });
}

/** What the server may do by itself once it has this new policy, and so give access that no rule shows. */
export function sideEffectsOf(text: string, before: AccessModel, after: AccessModel): string[] {
  const routers = awaitingAutoApproval(text, after);
  const tags = newlyOwnedTags(before, after);
  return [
    ...(routers.length > 0 ? [t.access.doubt.autoApproval(routers)] : []),
    ...(tags.length > 0 ? [t.access.doubt.askedTags(tags)] : []),
  ];
}
