import { useDeferredValue } from 'react';

/** False in a screen's first frame, so that slow work never holds up its opening. */
export const useAfterFirstPaint = (): boolean => useDeferredValue(true, false);
