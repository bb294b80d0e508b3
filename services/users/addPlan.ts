import { t } from '@/localization';
import { changeUsers, NEW_USER_ID, type ForeseenStep } from '@/services/changes/foresight';
import { policyStep } from '@/services/changes/sharedSteps';
import type { PlanContext, PolicyEdit } from '@/services/changes/steps';
import { currentUser, userChange } from '@/services/changes/targets';
import { nameOf } from '@/services/directory';
import { joinGroups } from '@/services/policy/edits/groups';
import { identitiesOf, spellIdentity } from '@/services/policy/names/aliases';
import type { AddUser } from '@/types/change';
import type { Tailnet, TailnetUser } from '@/types/tailnet';
import { hostClash } from './impact';

/** The user whom this change created, or else the first who has appeared since it began, and so may be. */
function likelyUser({ user, created, newestUserAt }: AddUser, tailnet: Tailnet): TailnetUser | undefined {
  if (created) return currentUser(created, tailnet);
  const isNewer = ({ createdAt }: TailnetUser): boolean =>
    newestUserAt !== null && (createdAt ?? 0) > newestUserAt;
  const named = tailnet.users.find(({ name }) => name === user.name);
  return named ?? tailnet.users.find(isNewer);
}

/** Notes what tells this change's user from any other: first who was there before, then the user themself. */
export function withUserPinned(change: AddUser, tailnet: Tailnet): AddUser {
  const found = likelyUser(change, tailnet);
  if (found?.name === change.user.name) return { ...change, created: found };
  const newest = tailnet.users.reduce((time, { createdAt }) => Math.max(time, createdAt ?? 0), 0);
  return { ...change, newestUserAt: change.newestUserAt ?? newest };
}

export function planAdd(change: AddUser, context: PlanContext): ForeseenStep[] {
  const { user, groups, created } = change;
  const { tailnet, abilities } = context;
  const found = likelyUser(change, tailnet);
  const exists = created !== null || found?.name === user.name;
  const clash = exists ? null : hostClash(user.name, context);
  if (clash) throw new Error(clash);

  const blank = { id: NEW_USER_ID, displayName: '', provider: '', providerId: '', createdAt: null };
  const create: ForeseenStep = {
    id: 'create',
    label: t.steps.create(user.name),
    isDone: exists,
    changed: found && t.changed.mayBeCreated(nameOf(found)),
    needs: 'all',
    refusalStands: true,
    run: ({ client }) => client.createUser(user),
    leaves: changeUsers((users) => [...users, { ...blank, name: user.name, email: user.email ?? '' }]),
  };
  if (groups.length === 0) return [create];

  const dialect = abilities.policy;
  const edit: PolicyEdit = (text) =>
    joinGroups(text, groups, spellIdentity(user.name, dialect), identitiesOf(user, dialect), dialect);
  const join = policyStep(
    { id: 'groups', label: t.steps.joinGroups(groups), edit, knownDone: exists ? undefined : false },
    context,
  );
  // The user comes first: 0.29 refuses a group in `nodeAttrs` that has an unknown member.
  return [create, { ...join, changed: created ? userChange(created, tailnet) : undefined }];
}
