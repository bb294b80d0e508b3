import { cleanTyped, foldText } from '@/services/typedText';
import { bitsOf, liesInside, subnetBits } from './addresses';

interface TypedAddress {
  /** As the search reads it. */
  word: string;
  bits: string;
}

/** An address is often copied with its scheme, port or brackets. */
const IN_A_WORD = [/\d{1,3}(?:\.\d{1,3}){3}(?:\/\d{1,2}$|(?!\d))/, /(?<=\[)[\da-f:]+(?=\])/];

/** The words of a search that hold an address or a subnet. */
export function addressesIn(query: string): TypedAddress[] {
  return foldText(cleanTyped(query))
    .split(/\s+/)
    .flatMap((word) => {
      const part = IN_A_WORD.map((pattern) => pattern.exec(word)?.[0]).find(Boolean);
      const bits = bitsOf(word) ?? bitsOf(part ?? '');
      return bits === null ? [] : [{ word, bits }];
    });
}

/** The words whose address lies in one of the subnets. Added to an item's text, they make a search find it. */
export function addressesInside(addresses: TypedAddress[], subnets: string[]): string[] {
  if (addresses.length === 0) return [];
  const ranges = subnets.map(subnetBits);
  return addresses
    .filter(({ bits }) => ranges.some((range) => liesInside(bits, range)))
    .map(({ word }) => word);
}
