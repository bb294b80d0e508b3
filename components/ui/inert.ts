/**
 * Props that hide a view from screen readers and, in a browser, from the Tab key. A phone flattens
 * a plain view away, and would move its children, with their focus and scroll, at each change.
 */
export const inert = (isInert: boolean): { 'aria-hidden': boolean; inert: boolean; collapsable: false } => ({
  'aria-hidden': isInert,
  inert: isInert,
  collapsable: false,
});
