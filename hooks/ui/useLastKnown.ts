import { useState } from 'react';

/** Holds on to a record after it is gone, for the screen that shows how it went. */
export function useLastKnown<T>(value: T | undefined): T | undefined {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}
