import { t } from '@/localization';
import { perObject } from '@/services/collections';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { policyShape } from '@/services/headscale/policyGrammar';
import type { Abilities } from '@/services/headscale/releases';
import { kindOf } from '@/services/policy/names/aliases';
import type { Section } from '@/services/policy/names/mentions';
import { parsePolicy, type ParsedPolicy, type PolicyDocument } from '@/services/policy/text/document';
import type { Definition, PolicyModel, PolicyProblem } from '@/types/policy';
import { findingsAdded } from './findings';
import { isRefusal } from './refusals';
import { checkShape, type ShapeRules } from './shape';

/** What is wrong with one name in one place, if anything. */
function aliasProblem(
  alias: string,
  section: Section,
  model: PolicyModel,
  dialect: PolicyDialect,
): Omit<PolicyProblem, 'offset'> | null {
  const undefinedIn = (where: Definition['section']): Omit<PolicyProblem, 'offset'> | null =>
    model[where].has(alias)
      ? null
      : { message: t.policyProblem.undefined[where](alias), missing: { section: where, name: alias } };

  const kind = kindOf(alias);
  if (section === 'groups' && kind !== 'user' && (kind !== 'word' || dialect.strictNames)) {
    return { message: kind === 'word' ? t.policyProblem.needsAt(alias) : t.policyProblem.notAName(alias) };
  }
  if (kind === 'group') return undefinedIn('groups');
  if (!dialect.strictNames) return null;
  if (kind === 'tag') return undefinedIn('tagOwners');
  if (kind !== 'word') return null;
  return section === 'tagOwners' || section === 'autoApprovers'
    ? { message: t.policyProblem.needsAt(alias) }
    : undefinedIn('hosts');
}

export const aliasProblems = (
  aliases: string[],
  section: Section,
  model: PolicyModel,
  dialect: PolicyDialect,
): Omit<PolicyProblem, 'offset'>[] =>
  aliases.flatMap((alias) => aliasProblem(alias, section, model, dialect) ?? []);

/** Releases up to 0.25 call this an empty policy, and refuse it. */
export const definesNothing = ({ groups, hosts, acls }: PolicyModel): boolean =>
  groups.size + hosts.size + acls.length === 0;

export const problemsIntroduced = (baseText: string, text: string, dialect: PolicyDialect): PolicyProblem[] =>
  findingsAdded(baseText, text, { policy: dialect } as Abilities, null).filter(isRefusal);

const CARD_SECTIONS = ['groups', 'tagOwners', 'hosts', 'acls', 'grants', 'ssh', 'autoApprovers'];
const WIDEST_SHAPE = policyShape(() => true);
const CARD_RULES: ShapeRules = {
  shape: {
    fields: Object.fromEntries(
      Object.entries(WIDEST_SHAPE.fields).filter(([section]) => CARD_SECTIONS.includes(section)),
    ),
  },
  ignoresFieldSeparators: true,
  refusesDuplicateKeys: true,
  refusesUnknownFields: false,
};

const judgeForCards = perObject((document: PolicyDocument): ParsedPolicy => {
  let problem: PolicyProblem | undefined;
  checkShape(document.root, CARD_RULES, ({ offset }, { message, isRefused }) => {
    if (isRefused) problem ??= { message, offset };
  });
  return problem ? { problem } : { document };
});

/** Like `parsePolicy`, but also refuses a policy that cards would misrepresent. */
export function parseForCards(text: string): ParsedPolicy {
  const parsed = parsePolicy(text);
  return parsed.document ? judgeForCards(parsed.document) : parsed;
}
