import type { Definition, PolicyProblem, RulePlace } from './policy';

/** Something in a policy that its release would refuse, or would take in silence and get wrong. */
export interface Finding extends PolicyProblem {
  severity: 'refusal' | 'advice';
  length?: number;
  /** The rule that holds it. */
  rule?: RulePlace;
  /** The group, tag or host that holds it. */
  definition?: Definition;
  /** The rule that makes this one needless. */
  coveredBy?: RulePlace;
  /** The name that was probably meant, and the text that puts it in this finding's place. */
  likely?: { name: string; replacement: string };
}
