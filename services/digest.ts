const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** A short stand-in for a text, for telling whether two are the same. It is no defence against forgery. */
export function digestOf(text: string): string {
  let hash = FNV_OFFSET;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return `${text.length.toString(36)}-${(hash >>> 0).toString(36)}`;
}
