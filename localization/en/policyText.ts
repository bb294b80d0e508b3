import { counted } from './plural';

export const policyText = {
  policyText: {
    find: 'Find',
    closeFind: 'Close find',
    next: 'Next match',
    previous: 'Previous match',
    matches: (current: number, total: number) => (current > 0 ? `${current}/${total}` : `${total} found`),
    undo: 'Undo typing',
    redo: 'Redo typing',
    nextProblem: 'Next problem',
    problems: (count: number) => counted(count, 'problem'),
  },
};
