import { counted, figure, listed } from './plural';

const SIDES: Record<string, string> = {
  src: 'Source',
  dst: 'Destination',
  target: 'Target',
  accept: 'Accepted',
  deny: 'Denied',
};
const inEntry = (what: string) => (field: string, place: number) =>
  `${SIDES[field] ?? field} in ${what} ${place}`;

export const users = {
  users: {
    byId: (id: string) => `User ${id}`,
    withId: (name: string, id: string) => `${name} #${id}`,
    searchHint: 'Name, email or provider',
    filterLabel: 'Filter users',
    filters: { all: 'All', oidc: 'OIDC', empty: 'No nodes' },
    sortBy: 'Sort by',
    sortedBy: (order: string) => `Sorted by ${order}`,
    sorts: { name: 'Name', nodes: 'Most nodes', age: 'Newest' },
    nodeSummary: (total: number, online: number) =>
      total === 0 ? 'No nodes' : `${counted(total, 'node')}, ${figure(online)} online`,
    oidc: 'OIDC',
    local: 'Local',
    sharedName: 'Shared name',
    empty: 'No users yet',
    emptyHint: 'Every device belongs to a user. Add the first one.',

    title: 'User',
    gone: 'This user no longer exists',
    goneHint: 'They were deleted on the server.',
    identity: 'Identity',
    id: 'User ID',
    displayName: 'Display name',
    email: 'Email',
    provider: 'Provider',
    providerId: 'Provider ID',
    created: 'Created',
    nodes: 'Nodes',
    groups: 'Groups',
    noGroups: 'Not in any group.',
    addToGroup: 'Add to group',
    noOtherGroups: 'The policy has no other group.',
    cannotSpell: 'Another user has the same name, so the policy has no way to name only this one.',
    leaveGroup: (group: string) => `Remove from ${group}`,
    group: {
      join: {
        title: (name: string, group: string) => `Add ${name} to ${group}?`,
        confirm: 'Add',
        done: (group: string) => `Added to ${group}`,
      },
      leave: {
        title: (name: string, group: string) => `Remove ${name} from ${group}?`,
        confirm: 'Remove',
        done: (group: string) => `Removed from ${group}`,
      },
    },
    tagsOwned: 'Tags they own',
    through: (group: string) => `Through ${group}`,
    elsewhere: 'Elsewhere in the policy',
    line: (line: number) => `Line ${line}`,
    place: {
      groups: (group: string) => `Member of ${group}`,
      tagOwners: (tag: string) => `Owner of ${tag}`,
      autoApprovers: (route: string) => `Auto-approver of ${route === 'exitNode' ? 'exit nodes' : route}`,
      acls: inEntry('rule'),
      ssh: inEntry('SSH rule'),
      grants: inEntry('grant'),
      nodeAttrs: inEntry('node attribute'),
      tests: inEntry('test'),
      sshTests: inEntry('SSH test'),
    },
    actions: 'Actions',

    add: 'Add user',
    addHint: 'A new user can own devices. The policy gives them access by their name.',
    nameExample: 'ana-silva',
    nameRule:
      'Use lowercase letters, digits, dots, hyphens and underscores, starting with a letter or digit.',
    nameTooLong: 'Use at most 63 characters.',
    nameUnderscore: 'This release refuses underscores in names.',
    nameShortOrDigit: 'This release needs at least 2 characters, starting with a letter.',
    nameTaken: (name: string) => `There is already a user named ${name}.`,
    nameIsHost: (name: string) =>
      `The policy has a host named ${name}. On this release the user’s devices would take its place in every rule.`,
    nameIsAddress: 'On this release a user with an address for a name would take its place in every rule.',
    addUnread: 'The policy cannot be read, so groups cannot be joined and inherited access cannot be listed.',
    groupsMissing: (groups: string[]) =>
      `${listed(groups)} cannot be joined as the policy stands. Untick to add the user without.`,
    emailRule: 'This is not an email address.',
    emailTaken: 'Another user has this email, and the policy could not tell the two apart.',
    optional: 'Optional. It cannot be changed later.',
    inheritsTitle: 'The policy already mentions this name',
    inherited: 'Where the policy has this name',
    gainsTitle: 'Someone gains access by this change',
    acceptInherited: 'Give them this access',

    renameTitle: (name = 'user') => `Rename ${name}`,
    oidcRename: 'OIDC users take their name from the identity provider. Rename them there.',
    updatePolicy: 'Update the policy',
    mustUpdate: 'On this release, a policy that kept the name would stop working for others.',
    inPolicy: (count: number) => `Named in ${counted(count, 'place')}`,
    notInPolicy: 'The policy does not name this user.',
    renameLeftBehind: 'The policy keeps the old name, and the next user who takes it gets its access.',
    renameLags:
      'This release follows a rename only once a user is added or deleted, so the app adds a temporary user and deletes it again.',
    namedOtherwise: (count: number) =>
      `The policy names this user in ${counted(count, 'place')}, by email or provider id. Those go on matching after the rename.`,
    sharedTitle: 'Another user answers to this name',
    sharedBody:
      'So the name matches nobody today. Wherever the policy keeps it, it will mean the other user.',
    fatalReferences:
      'The policy’s nodeAttrs name this user, directly or through a group. The server would not start again until that is changed.',
    breaksGroups: (groups: string[]) =>
      `The policy uses autogroup:self, and on this release one unknown member cuts off everyone in ${listed(groups)}. That has to change first.`,
    alsoHost: (name: string) =>
      `The policy also has a host named ${name}, which would take over this user’s rules. Rename that host first.`,
    byHandTitle: 'Change these lines by hand',
    byHandBody:
      'The policy is a file on the server, which the app cannot edit. Change the lines listed here, then reload Headscale.',
    policyUnknown: 'The app cannot tell where the policy names this user',
    acceptByHand: 'I will update the policy myself',
    checkAgain: 'Read the policy again',
    previewStale: 'Policy changed on server. Nothing was sent: look over the updated preview.',

    removeTitle: (name = 'user') => `Delete ${name}`,
    removeHint: 'The user and their pre-auth keys are deleted. This cannot be undone.',
    ownsNodes: "Move or delete this user's nodes first",
    ownsNodesFixed: 'This release cannot move nodes between users, so they can only be deleted.',
    nodeFate: 'What happens to the chosen nodes',
    fates: { move: 'Move them', delete: 'Delete them' },
    newOwner: 'New owner',
    choose: 'Choose',
    selectAll: 'Select all',
    taggedTitle: 'Tagged nodes made by this user',
    taggedBody:
      'They are listed under Tagged devices, but this release will not delete the user while they exist. They may be servers that others rely on.',
    taggedUnknown: 'Could not check for tagged nodes that block the deletion',
    takeOutOfPolicy: 'Take them out of the policy',
    removeLeftBehind: 'The policy keeps the name, and the next user who takes it gets its access.',
    erasesKeysTitle: 'Deleting a user erases every pre-auth key on the server',
    erasesKeysBody: 'That is a fault of Headscale 0.28. Devices already on the tailnet stay.',
    oidcReturns: 'This user comes back at their next sign-in, unless the identity provider blocks them.',
    userStays: 'The user stays until no node holds them back.',
    moveOnly: (count: number) => `Move ${counted(count, 'node')}`,
    deleteOnly: (count: number) => `Delete ${counted(count, 'node')}`,
    moveAndDelete: (count: number) => `Move ${counted(count, 'node')} and delete user`,
    deleteAll: (count: number) => `Delete ${counted(count, 'node')} and user`,
    deleteNodesTitle: (count: number, user: string | null) =>
      `Delete ${counted(count, 'node')}${user === null ? '' : ` and the user ${user}`}?`,
    keysInUse: (nodes: string[]) =>
      `${listed(nodes)} joined with this user’s pre-auth key, so this release cannot delete the user while ${nodes.length === 1 ? 'that node exists' : 'those nodes exist'}.`,
    keysInUseHint: 'Moving does not help. Until the user is deleted, their reusable keys go on working.',
    othersNodes: 'Other users’ nodes, to delete',
    losesRule: 'This rule goes entirely',

    expireAll: 'Expire all nodes',
    expireAllHint: 'For a lost device, or someone who has left',
    expireAllTitle: (count: number, name: string) => `Expire ${counted(count, 'node')} of ${name}?`,
    expireAllBody: 'Each device is logged out at once, and has to log in again to rejoin.',
    expireTagged:
      'Tagged nodes are often servers that others rely on. They stay logged in unless you tick them.',
    nothingToExpire: 'No node has a key left to expire.',
  },
};
