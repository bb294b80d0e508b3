import { use } from 'react';
import { OutOfViewContext } from './useAnnouncement';
import { useSettled } from './useSettled';

const CATCH_UP_AFTER_MS = 600;

/** The value. A screen that is out of view gets a change late, so that the one in front is drawn first. */
export function useLateWhenHidden<T>(value: T | undefined): T | undefined {
  const settled = useSettled(value, CATCH_UP_AFTER_MS);
  return use(OutOfViewContext) ? (settled ?? value) : value;
}
