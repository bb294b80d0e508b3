import { fromByteArray, IPv6 } from 'ipaddr.js';
import { countBefore } from './spans';

/** Bits, so that a flow can have either or both. */
export const IPV4 = 1;
export const IPV6 = 2;
export const BOTH_FAMILIES = IPV4 | IPV6;
export const FAMILIES = [IPV4, IPV6] as const;
export type Family = (typeof FAMILIES)[number];

/** Addresses as numbers on one line, where IPv6 lies beyond IPv4. */
export interface AddressRange {
  family: Family;
  /** The address as written, which need not be the first. */
  written: bigint;
  first: bigint;
  /** The first address that is not in it. */
  end: bigint;
}

const IPV6_START = 1n << 128n;
const IPV4_FORM = /^(0|[1-9]\d*)\.(0|[1-9]\d*)\.(0|[1-9]\d*)\.(0|[1-9]\d*)$/;
export const PREFIX_FORM = /^\[?([\da-f:.]+)\]?(?:\/(\d{1,3}))?$/i;

export const familyOf = (address: string): Family => (address.includes(':') ? IPV6 : IPV4);

export function addressValue(address: string): bigint | null {
  if (familyOf(address) === IPV6) {
    if (!IPv6.isValid(address)) return null;
    return IPV6_START + IPv6.parse(address).parts.reduce((value, part) => (value << 16n) + BigInt(part), 0n);
  }
  // The library takes several times as long, which shows with thousands of nodes.
  const octets = IPV4_FORM.exec(address);
  let value = 0;
  for (let at = 1; at <= 4; at += 1) {
    const octet = Number(octets?.[at]);
    if (!(octet <= 255)) return null;
    value = value * 256 + octet;
  }
  return BigInt(value);
}

/** Null unless the text is an address or a subnet. */
export function rangeOf(text: string): AddressRange | null {
  const [, address, length] = PREFIX_FORM.exec(text) ?? [];
  const written = address === undefined ? null : addressValue(address);
  if (written === null) return null;
  const family = familyOf(text);
  const spareBits = length === undefined ? 0 : (family === IPV4 ? 32 : 128) - Number(length);
  if (spareBits < 0) return null;
  const size = 1n << BigInt(spareBits);
  const first = written - (written % size);
  return { family, written, first, end: first + size };
}

function formatAddress(value: bigint): string {
  const length = value < IPV6_START ? 4 : 16;
  const bytes = Array.from({ length }, (_, at) => Number((value >> BigInt(8 * (length - 1 - at))) & 255n));
  return fromByteArray(bytes).toString();
}

/** As an address or a subnet where it is one. */
export function formatRange(first: bigint, end: bigint): string {
  const size = end - first;
  if (size === 1n) return formatAddress(first);
  const isSubnet = (size & (size - 1n)) === 0n && first % size === 0n;
  if (!isSubnet) return `${formatAddress(first)}–${formatAddress(end - 1n)}`;
  const spareBits = size.toString(2).length - 1;
  return `${formatAddress(first)}/${(first < IPV6_START ? 32 : 128) - spareBits}`;
}

export const byValue = (a: bigint, b: bigint): number => Number(a > b) - Number(a < b);

/** How many of these values, which are in order, lie below `value`. */
export const countBelow = (values: bigint[], value: bigint): number =>
  countBefore(values, (each) => each < value);
