import { spelled } from '../support/headscale';
import { succeeds } from '../support/rawApi';
import { accept, startPair, withLaptop } from './releaseFacts';

// As releaseFacts.ts, for how a release reads its policy. The entries that only decide what is refused
// are held by the recordings in tests/verdicts/.

/** Whether the server takes a policy, made by `build` from a speller of user names. */
const takes = (build) => async (start) => {
  const { raw, minor } = await start(withLaptop);
  return succeeds(raw.putPolicy(build((name) => spelled(minor, name))));
};
const refuses = (build) => async (start) => !(await takes(build)(start));

const opens = (build) => async (start, expected) => (await startPair(start, build)).isOpen(expected);

export const POLICY_FACTS = {
  'policy.strictNames': refuses(() => ({ acls: [accept('ana', '*:22')] })),
  'policy.matchesEmail': opens(() => ({ acls: [accept('ana@example.com', '*:22')] })),
  'policy.normalisesMembers': opens(() => ({
    groups: { 'group:dev': ['Ana_Silva@example.org'] },
    acls: [accept('group:dev', '*:22')],
  })),
  'policy.trimsAliases': opens((user) => ({ acls: [accept(`${user('ana-silva')} `, '*:22')] })),
  'policy.refusesDuplicateKeys': refuses(() => '{"hosts": {"nas": "10.0.0.1"}, "acls": [], "acls": []}'),
  'policy.refusesEmptyPolicy': refuses(() => ({ acls: [] })),
  'policy.allowsAllWithoutRules': opens(() => ({ hosts: { nas: '10.0.0.1' } })),
  'policy.actionIsOptional': takes(() => ({ acls: [{ src: ['*'], dst: ['*:22'] }] })),
  'policy.acceptsPortZero': takes(() => ({ acls: [accept('*', '*:0')] })),
  'policy.hasGrants': opens(() => ({
    hosts: { nas: '10.0.0.1' },
    acls: [],
    grants: [{ src: ['*'], dst: ['*'], ip: ['22'] }],
  })),
  'policy.pairsSshUsers': refuses((user) => ({
    acls: [accept('*', '*:22')],
    ssh: [{ ...accept(user('bo'), user('ana')), users: ['root'] }],
  })),

  async 'policy.dropsBrokenGroups'(start, expected) {
    const { isOpen, minor } = await startPair(start, (user) => ({
      groups: { 'group:dev': [user('ana-silva'), user('nobody')] },
      acls: [accept('group:dev', `${user('bo')}:22`), accept('autogroup:member', 'autogroup:self:*')],
    }));
    // Earlier releases have no `autogroup:self`, and refuse the policy.
    return minor >= 27 && !(await isOpen(!expected));
  },

  async 'policy.needsKnownUsers'(start) {
    const attributeOf = (name) => (user) => ({
      acls: [accept('*', '*:22')],
      nodeAttrs: [{ target: [user(name)], attr: ['drive:share'] }],
    });
    return (await takes(attributeOf('ana'))(start)) && refuses(attributeOf('nobody'))(start);
  },
};
