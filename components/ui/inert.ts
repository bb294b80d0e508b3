/** Props that hide a view from screen readers and, in a browser, from the Tab key. */
export const inert = (isInert: boolean): { 'aria-hidden': boolean; inert: boolean } => ({
  'aria-hidden': isInert,
  inert: isInert,
});
