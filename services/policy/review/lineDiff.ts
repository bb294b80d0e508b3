import { changedRuns, commonEnds, linesOf } from './runs';

const CONTEXT_LINES = 2;
const MOST_COUNTERPARTS = 8;
/** A whole policy can be on one line. */
const SHOWN_LENGTH = { around: 160, changed: 1000 };

export interface DiffLine {
  kind: 'same' | 'added' | 'removed';
  /** In the text that has the line, from 1. */
  number: number;
  /** In spaces. */
  indent: number;
  /** Lines were left out above it. */
  followsGap: boolean;
  /** The line, cut where it starts and stops differing from its counterpart. */
  parts: [before: string, changed: string, after: string];
}

const indentOf = (line: string): number => /^[ \t]*/.exec(line)?.[0].replaceAll('\t', '    ').length ?? 0;

const startOf = (text: string, most: number): string =>
  text.length > most ? `${text.slice(0, most)}…` : text;
const endOf = (text: string, most: number): string => (text.length > most ? `…${text.slice(-most)}` : text);
const wordsOf = (line: string): string[] => line.trim().match(/\w+|[^]/gu) ?? [];

function partsOf(line: string, counterpart = ''): DiffLine['parts'] {
  const words = wordsOf(line);
  const { head, tail } = commonEnds(words, wordsOf(counterpart));
  const end = words.length - tail;
  return [
    endOf(words.slice(0, head).join(''), SHOWN_LENGTH.around),
    startOf(words.slice(head, end).join(''), SHOWN_LENGTH.changed),
    startOf(words.slice(end).join(''), SHOWN_LENGTH.around),
  ];
}

/** Among a few lines, the one that shares most with this one, if that is over half of it. */
function likeliestOf(others: string[], line: string): string | undefined {
  if (others.length > MOST_COUNTERPARTS) return undefined;
  const shares = others.map((other) => commonEnds(line, other)).map(({ head, tail }) => head + tail);
  const most = Math.max(...shares);
  return most * 2 > line.length ? others[shares.indexOf(most)] : undefined;
}

function mutualMatch(line: string, own: string[], others: string[]): string | undefined {
  const match = likeliestOf(others, line);
  return match !== undefined && likeliestOf(own, match) === line ? match : undefined;
}

/** The lines that differ, each run with a little of what surrounds it. */
export function lineDiff(beforeText: string, afterText: string): DiffLine[] {
  const after = linesOf(afterText);
  const runs = changedRuns(linesOf(beforeText), after);
  const lines: DiffLine[] = [];
  let shown = 0;

  const showContext = (from: number, to: number): void => {
    for (let at = Math.max(from, shown); at < to; at += 1) {
      const line = after[at] ?? '';
      const text = startOf(line.trim(), SHOWN_LENGTH.around);
      lines.push({
        kind: 'same',
        number: at + 1,
        indent: indentOf(line),
        followsGap: at > shown && shown > 0,
        parts: [text, '', ''],
      });
      shown = at + 1;
    }
  };
  const showChanged = (kind: DiffLine['kind'], start: number, own: string[], others: string[]): void =>
    own.forEach((line, at) => {
      const counterpart = own.length === others.length ? others[at] : mutualMatch(line, own, others);
      lines.push({
        kind,
        number: start + at + 1,
        indent: indentOf(line),
        followsGap: false,
        parts: partsOf(line, counterpart),
      });
    });

  runs.forEach(({ oldStart, removed, newStart, added }, index) => {
    showContext(newStart - CONTEXT_LINES, newStart);
    showChanged('removed', oldStart, removed, added);
    showChanged('added', newStart, added, removed);
    shown = newStart + added.length;
    showContext(shown, Math.min(shown + CONTEXT_LINES, runs[index + 1]?.newStart ?? after.length));
  });
  return lines;
}
