import { abilitiesOf, inferredRelease } from '@/services/headscale/releases';
import { identitiesOf, identityIn } from '@/services/policy/names/aliases';
import { readyForUpload } from '@/services/policy/text/cleanText';
import { openPolicy } from '@/services/policy/text/document';
import { mentionsIn } from '@/services/policy/names/mentions';
import { fatalReferences } from '@/services/policy/names/references';
import { fieldId, fieldOf, itemsOf, textsOf } from '@/services/policy/text/tree';
import { validatePolicy } from '@/services/policy/checks/validate';
import { Refusal, type ApiRoute, type FakeState } from './state';

const FIELDS_FROM_27 = ['ssh', 'autoapprovers'];
const FIELDS_FROM_29 = [...FIELDS_FROM_27, 'tests', 'grants', 'nodeattrs', 'sshtests', 'randomizeclientport'];

/** Why this release would refuse the policy, given these users. On 0.29 some reasons also stop it from starting. */
export function policyObjection({ minor, users }: FakeState, text: string): string | null {
  const dialect = abilitiesOf(inferredRelease(minor, minor, 'probe')).policy;
  if (readyForUpload(text) !== text) return 'parsing policy: parsing HuJSON: unexpected EOF';
  const [problem] = validatePolicy(text, dialect);
  if (problem) return `parsing policy: ${problem.message}`;

  const document = openPolicy(text);
  const known = minor >= 29 ? FIELDS_FROM_29 : FIELDS_FROM_27;
  const unknown = minor >= 27 && document.model.otherSections.find((key) => !known.includes(fieldId(key)));
  if (unknown) return `parsing policy: unknown field${minor >= 29 ? ':' : ''} "${unknown}"`;

  for (const rule of dialect.pairsSshUsers ? itemsOf(fieldOf(document.root, 'ssh')) : []) {
    const sources = textsOf(fieldOf(rule, 'src'));
    const stranger = textsOf(fieldOf(rule, 'dst')).find(
      (dst) => dst.includes('@') && sources.some((src) => src !== dst),
    );
    if (stranger)
      return `parsing policy: user destination requires source to contain only that same user "${stranger}"`;
  }

  if (!dialect.needsKnownUsers) return null;
  const everyone = users.flatMap((user) => identitiesOf(user, dialect));
  const strangers = mentionsIn(document).filter((mention) => {
    const identity = identityIn(mention, dialect);
    return identity !== null && !everyone.includes(identity);
  });
  if (strangers.some(({ section }) => section === 'tests' || section === 'sshTests'))
    return 'test(s) failed:\nuser not found';
  const [fatal] = fatalReferences(document, strangers, dialect);
  return fatal ? `compiling nodeAttrs: user with token "${fatal.alias}" not found` : null;
}

/** Each save gets a new time, even within one millisecond. */
export function storePolicy(state: FakeState, text: string): { policy: string; updatedAt: string } {
  const updatedAt = new Date(
    Math.max(Date.now(), Date.parse(state.policy?.updatedAt ?? '') + 1 || 0),
  ).toISOString();
  state.policy = { text, updatedAt };
  return { policy: text, updatedAt };
}

export const policyApi: ApiRoute[] = [
  {
    route: 'GET /policy',
    answer({ policy, policyMode }) {
      if (policy) return { policy: policy.text, updatedAt: policyMode === 'file' ? null : policy.updatedAt };
      throw new Refusal(
        policyMode === 'file'
          ? 'reading policy from path "": open : no such file or directory'
          : 'loading ACL from database: acl policy not found',
      );
    },
  },
  {
    route: 'PUT /policy',
    answer(state, { body }) {
      const text = String(body.policy ?? '');
      if (state.policyMode === 'file')
        throw new Refusal("update is disabled for modes other than 'database'");
      const objection = text === '' && state.minor >= 24 ? null : policyObjection(state, text);
      if (objection)
        throw new Refusal(
          `${state.minor === 23 ? 'loading ACL policy file' : 'setting policy'}: ${objection}`,
        );
      return storePolicy(state, text);
    },
  },
  {
    route: 'POST /policy/check',
    since: 29,
    answer(state, { body }) {
      const objection = policyObjection(state, String(body.policy ?? ''));
      if (objection) throw new Refusal(objection, 400, 3);
      return {};
    },
  },
];
