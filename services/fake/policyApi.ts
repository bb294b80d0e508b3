import { tellEngine } from './engine';
import { objectionTo, strangersInTests } from './policyChecks';
import { nowOn, Refusal, type ApiRoute, type FakeState } from './state';

/** Why this release would refuse the policy, given these users and whatever their nodes. */
export const policyObjection = (state: FakeState, text: string): string | null =>
  objectionTo(state, text, [strangersInTests])?.reason ?? null;

/** Each save gets a new time, even within one millisecond. */
export function storePolicy(state: FakeState, text: string): { policy: string; updatedAt: string } {
  const updatedAt = new Date(
    Math.max(nowOn(state), Date.parse(state.policy?.updatedAt ?? '') + 1 || 0),
  ).toISOString();
  state.policy = { text, updatedAt };
  // An empty text is stored, and the old rules last until a restart.
  if (text !== '') state.inForce.policy = text;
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
      const objection = text === '' && state.minor >= 24 ? null : objectionTo(state, text);
      if (objection && state.minor === 23) {
        const context = objection.stage === 'parse' ? 'loading ACL policy file' : 'verifying policy rules';
        throw new Refusal(`${context}: ${objection.reason}`);
      }
      if (objection?.stage === 'compile') state.inForce.policy = text;
      if (objection) throw new Refusal(`setting policy: ${objection.reason}`);
      const stored = storePolicy(state, text);
      tellEngine(state, 'policyUploaded');
      return stored;
    },
  },
  {
    route: 'POST /policy/check',
    since: 29,
    answer(state, { body }) {
      const objection = objectionTo(state, String(body.policy ?? ''));
      if (objection) throw new Refusal(objection.reason, 400, 3);
      return {};
    },
  },
];
