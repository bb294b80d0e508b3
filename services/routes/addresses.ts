import { IPv4, IPv6 } from 'ipaddr.js';
import { cached } from '@/services/memo';

function bytesOf(address: string): number[] | null {
  if (address.includes(':')) return IPv6.isValid(address) ? IPv6.parse(address).toByteArray() : null;
  // The library also reads "10" and "0x7f.1" as addresses.
  return IPv4.isValidFourPartDecimal(address) ? address.split('.').map(Number) : null;
}

/**
 * An address or a subnet as its family followed by its fixed bits, or null for any other text. In this
 * form a subnet starts everything that lies inside it, and plain text order is address order.
 */
export function bitsOf(text: string): string | null {
  const [, address = '', length] = /^([\da-f:.]{2,45})(?:\/(\d{1,3}))?$/i.exec(text) ?? [];
  const bytes = address === '' ? null : bytesOf(address);
  if (!bytes) return null;
  const bits = bytes.map((byte) => byte.toString(2).padStart(8, '0')).join('');
  const fixed = length === undefined ? bits.length : Number(length);
  const family = bytes.length === 4 ? '4' : '6';
  return fixed > bits.length ? null : family + bits.slice(0, fixed);
}

/** `bitsOf` for the subnets that nodes advertise, which are few, and are asked about at each keystroke. */
export const subnetBits = cached(bitsOf);

export const liesInside = (bits: string | null, subnetBits: string | null): boolean =>
  bits !== null && subnetBits !== null && bits.startsWith(subnetBits);
