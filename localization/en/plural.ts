/** "1 node", "5,000 nodes". */
export const counted = (count: number, noun: string): string =>
  `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;

export const figure = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

const NAMES_SHOWN = 5;

/** "a", "a and b", or the first few and how many more. */
export function listed(names: string[]): string {
  const shown =
    names.length > NAMES_SHOWN
      ? [...names.slice(0, NAMES_SHOWN - 1), `${figure(names.length - NAMES_SHOWN + 1)} more`]
      : names;
  return [shown.slice(0, -1).join(', '), shown.at(-1)].filter(Boolean).join(' and ');
}
