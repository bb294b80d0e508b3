import { IPV4, rangeOf } from '@/services/access/sets/addresses';
import { cached } from '@/services/memo';

/**
 * An address or a subnet as its family followed by its fixed bits, or null for any other text. In this
 * form a subnet starts everything that lies inside it, and plain text order is address order.
 */
export function bitsOf(text: string): string | null {
  const range = rangeOf(text);
  if (!range) return null;
  const width = range.family === IPV4 ? 32 : 128;
  const bits = range.first.toString(2).padStart(width, '0').slice(-width);
  const freeBits = (range.end - range.first).toString(2).length - 1;
  return `${range.family}${bits.slice(0, width - freeBits)}`;
}

/** `bitsOf` for the subnets that nodes advertise, which are few, and are asked about at each keystroke. */
export const subnetBits = cached(bitsOf);

export const liesInside = (bits: string | null, subnetBits: string | null): boolean =>
  bits !== null && subnetBits !== null && bits.startsWith(subnetBits);
