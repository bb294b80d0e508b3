// What passes between the app and the text view's page, which on a phone runs in a web view.

/** Both count from 1. Lines, unlike offsets, are the same whichever line ends a text has. */
export interface Position {
  line: number;
  column: number;
}

export interface Range {
  from: Position;
  to: Position;
}

/** `insert` has LF line ends. */
export interface TextChange extends Range {
  insert: string;
}

export interface Mark extends Range {
  severity: 'error' | 'warning';
  message: string;
}

/** The text, and how many times it has changed from outside the view. */
export interface Loaded {
  generation: number;
  text: string;
}

export type Command =
  { name: 'undo' | 'redo' | 'next' | 'previous' | 'blur' } | { name: 'reveal'; at: Position };

export interface Matches {
  /** From 1, or 0 when none is selected. */
  current: number;
  total: number;
}
