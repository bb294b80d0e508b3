import { useDeferredValue } from 'react';

/** False in a screen's first frame, so that working out access never holds up its opening. */
export const useAfterFirstPaint = (): boolean => useDeferredValue(true, false);
