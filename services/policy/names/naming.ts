import { t } from '@/localization';
import type { PolicyDocument } from '@/services/policy/text/document';
import { cleanTyped } from '@/services/typedText';
import type { Definition, NamedSection } from '@/types/policy';
import { isAddress } from './aliases';
import { usersKnownAs, type NameScope } from './meanings';
import { usesOf } from './references';

const PREFIXES: Record<NamedSection, string> = { groups: 'group:', tagOwners: 'tag:', hosts: '' };

/** Signs that would make a name read as something else, or not survive a link. */
const WITHOUT_SIGNS = /^[^@:,*/\\"%]+$/;
/** A policy takes more than this, but no node could be given such a tag. */
const TAG = /^[a-z][a-z0-9-]*$/;

/** A name as the admin types it, without `group:` or `tag:`. */
export function bareName({ section, name }: Definition): string {
  return name.toLowerCase().startsWith(PREFIXES[section]) ? name.slice(PREFIXES[section].length) : name;
}

/** A typed name as the policy writes it. */
export function writtenName(section: NamedSection, typed: string): string {
  const bare = bareName({ section, name: cleanTyped(typed) })
    .trim()
    .replace(/\s+/g, '-');
  return PREFIXES[section] + (section === 'tagOwners' ? bare.toLowerCase() : bare);
}

/** Why a new group, tag or host cannot have this name. */
export function nameObjection(definition: Definition, scope: NameScope): string | null {
  const { section, name } = definition;
  const bare = bareName(definition);
  if (bare === '') return t.policyNames.needsName;
  if (scope.model[section].has(name)) return t.policyNames.taken(name);
  if (section === 'tagOwners') return TAG.test(bare) ? null : t.policyNames.tagRule;
  if (!WITHOUT_SIGNS.test(bare)) return t.policyNames.nameRule;
  if (section === 'groups') return null;
  if (isAddress(name)) return t.policyNames.hostIsAddress;
  const isReadAsUser = !scope.dialect.strictNames && usersKnownAs(scope, name).length > 0;
  return isReadAsUser ? t.policyNames.hostIsUser(name) : null;
}

/** The same for a rename, which must not hand over the rules of a name that is used and not defined. */
export function renameObjection(
  renamed: Definition,
  document: PolicyDocument,
  scope: NameScope,
): string | null {
  const isUsed = usesOf(document, renamed, scope.dialect).length > 0;
  return nameObjection(renamed, scope) ?? (isUsed ? t.policyNames.inUse(renamed.name) : null);
}
