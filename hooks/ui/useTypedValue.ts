import { useLayoutEffect, useState } from 'react';

/**
 * A field's value, and what to call with each keystroke. A Portal hands on its owner's state one
 * drawing late, and a field drawn with the old text has the phone overwrite what was just typed.
 */
export function useTypedValue(value: string | undefined): [string | undefined, (text: string) => void] {
  const [typed, setTyped] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- Joins the Portal's own second drawing.
  useLayoutEffect(() => setTyped(null), [typed]);
  return [value === undefined ? undefined : (typed ?? value), setTyped];
}
