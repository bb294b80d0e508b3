import { spelled } from './headscale';

/** A policy that names `name` in every section that the release has, beside look-alikes that must never change. */
export function policyNaming(minor, name) {
  const [user, longer, other] = [name, 'ana-maria', 'bo'].map((each) => JSON.stringify(spelled(minor, each)));
  const newest = `
  "grants": [{"src": [${user}], "dst": ["tag:web"], "ip": ["443"]}],
  "nodeAttrs": [
    {"target": [${user}], "attr": ["drive:share"]}, /* ana's drive */
    {"target": ["group:ops"], "attr": ["drive:access"]}
  ],
  "tests": [{"src": ${user}, "accept": ["${spelled(minor, 'bo')}:22"]}],`;
  return `// ana wrote this
{
  "groups": {
    "group:dev": [${user}, ${longer}],
    "group:ops": [
      ${other},
      ${user} // on call
    ],
  },
  "tagOwners": {"tag:web": [${user}]},
  "hosts": {"ana-nas": "100.64.0.9"},
  "acls": [
    // Only ana
    {"action": "accept", "src": [${user}], "dst": ["${spelled(minor, 'bo')}:22", "ana-nas:*"]},
    {"action": "accept", "src": ["group:dev", ${other}], "dst": ["${spelled(minor, name)}:80,443", "tag:web:80"]},
  ],
  "ssh": [{"action": "accept", "src": [${user}], "dst": [${user}], "users": ["ana"]}],
  "autoApprovers": {"routes": {"10.9.0.0/16": [${user}]}, "exitNode": [${other}, ${user}]},${minor >= 29 ? newest : ''}
}
`;
}

export const threeUsers = {
  users: [{ name: 'ana' }, { name: 'bo' }, { name: 'ana-maria' }],
  nodes: [
    { name: 'laptop', owner: 1 },
    { name: 'phone', owner: 1 },
    { name: 'desktop', owner: 2, preAuthKey: { owner: 2 } },
  ],
};
