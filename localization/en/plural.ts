/** "1 node", "5,000 nodes". */
export const counted = (count: number, noun: string): string =>
  `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;

export const figure = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');
