import type { Node } from 'jsonc-parser';
import type { PolicyDocument } from '@/services/policy/text/document';
import { isNewline, slotOf } from '@/services/policy/text/slots';
import { endOf } from '@/services/policy/text/tree';

/**
 * What a merge takes or leaves whole: a rule, a member or a host with its comments, or what opens or
 * closes a section. Its comma is kept apart, since that depends on what follows.
 */
export interface Part {
  /** The keys that lead to it. */
  path: string;
  role: 'opening' | 'item' | 'closing';
  beforeComma: string;
  afterComma: string;
}

export interface Parts {
  parts: Part[];
  /** The paths of the lists and objects that have a comma after their last item. */
  trailingCommas: string[];
}

export function partsOf({ text, root }: PolicyDocument): Parts {
  const parts: Part[] = [];
  const trailingCommas: string[] = [];
  let reached = 0;
  const take = (end: number): string => text.slice(reached, (reached = end));

  function open(container: Node, path: string): void {
    const children = container.children ?? [];
    const firstLineEnd = children.length > 0 && slotOf(text, container, 0).before.find(isNewline);
    const beforeComma = take(firstLineEnd ? firstLineEnd.start : container.offset + 1);
    parts.push({ path, role: 'opening', beforeComma, afterComma: '' });

    children.forEach((child, index) => {
      const [key, value] = child.type === 'property' ? (child.children ?? []) : [];
      const ownPath = key ? path + JSON.stringify(key.value) : path;
      if (value?.children) open(value, ownPath);

      const { comma, lineEnd, isLast } = slotOf(text, container, index);
      const beforeComma = take(comma ?? endOf(child));
      if (comma !== null) reached += 1;
      if (comma !== null && isLast) trailingCommas.push(path);
      const afterComma = take(lineEnd?.start ?? reached);
      parts.push({ path: ownPath, role: value?.children ? 'closing' : 'item', beforeComma, afterComma });
    });
  }

  open(root, '');
  parts.push({ path: '', role: 'closing', beforeComma: take(text.length), afterComma: '' });
  return { parts, trailingCommas };
}

export function textFrom({ parts, trailingCommas }: Parts): string {
  const trailing = new Set(trailingCommas);
  const texts = parts.map(({ role, beforeComma, afterComma }, index) => {
    const next = parts[index + 1];
    const hasComma = role !== 'opening' && next && (next.role !== 'closing' || trailing.has(next.path));
    return beforeComma + (hasComma ? ',' : '') + afterComma;
  });
  return texts.join('');
}
