import { splitPorts } from '@/services/policy/names/mentions';
import type { RuleContent, RuleSection } from '@/types/policy';

// Two texts do not say which rule became which. These are the clues.

/** Outweighs all other clues together. */
const SAME_COMMENT = 4;

export interface Traits {
  comment: string;
  sources: Set<string>;
  targets: Set<string>;
  /** Everything that it names, each marked with its role. */
  all: Set<string>;
}

export function traitsOf(rule: RuleContent, section: RuleSection): Traits {
  const { comment, src, dst, proto, ip, users, via } = rule;
  const ends = dst.map((each) => (section === 'acls' ? splitPorts(each) : { alias: each, ports: '' }));
  const targets = ends.map(({ alias }) => alias);
  const roles = {
    comment: [comment],
    src,
    dst,
    targets,
    ports: ends.map(({ ports }) => ports),
    proto: [proto],
    ip,
    users,
    via,
  };
  const all = Object.entries(roles).flatMap(([role, values]) =>
    values.filter(Boolean).map((value) => `${role} ${value}`),
  );
  return { comment, sources: new Set(src), targets: new Set(targets), all: new Set(all) };
}

/** From 0, when they share nothing, to 1. */
function overlap(a: Set<string>, b: Set<string>): number {
  const shared = [...a].filter((item) => b.has(item)).length;
  return shared === 0 ? 0 : shared / (a.size + b.size - shared);
}

/** 0 unless one could be an edit of the other: it keeps its comment, one whole end, or something of each. */
export function likeness(a: Traits, b: Traits): number {
  if (a.comment !== '' && a.comment === b.comment) return SAME_COMMENT + overlap(a.all, b.all);
  const ends = [overlap(a.sources, b.sources), overlap(a.targets, b.targets)] as const;
  const isRetitled = a.comment !== '' && b.comment !== '';
  const isEdit = !ends.includes(0) || (ends.includes(1) && !isRetitled);
  return isEdit ? ends[0] + ends[1] + overlap(a.all, b.all) : 0;
}
