import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { usesOf } from '@/services/policy/names/references';
import { openPolicy, type PolicyDocument } from '@/services/policy/text/document';
import { applyEdits, replaceNode } from '@/services/policy/text/splices';
import type { Definition } from '@/types/policy';
import { nameIn, quote, removeField, renameField, sectionNamed, type Field } from './fields';
import { nodesToWithdraw, removeNodes } from './withdrawals';

const fieldFor = ({ section, name }: Definition): Field => nameIn(sectionNamed(section), name);

/** Renames a group, a tag or a host, where it is defined and wherever it is used. */
export function renameDefinition(
  text: string,
  definition: Definition,
  to: string,
  dialect: PolicyDialect,
): string {
  if (to === definition.name) return text;
  const rewrites = usesOf(openPolicy(text), definition, dialect).map(({ node, alias, ports }) =>
    replaceNode(node, quote(alias.replace(definition.name, () => to) + ports)),
  );
  return renameField(applyEdits(text, rewrites), fieldFor(definition), to);
}

/** Its uses go too, and so does a rule that is left one-sided. No rule comes to allow more. */
export function deleteDefinition(text: string, definition: Definition, dialect: PolicyDialect): string {
  const uses = usesOf(openPolicy(text), definition, dialect);
  return removeField(applyEdits(text, removeNodes(text, nodesToWithdraw(uses))), fieldFor(definition));
}

/** Where it is defined, if it is. */
export const offsetOfDefinition = ({ root }: PolicyDocument, definition: Definition): number | undefined =>
  fieldFor(definition).locate(root)?.parent?.offset;
