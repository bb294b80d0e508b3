import { STEADY_AFTER_MS } from '@/constants/layout';
import { useSettled } from './useSettled';

/** False for a moment after `look` changes, and with `isNew` after the first drawing too: too soon to have been read. */
export function useIsSteady(look: string, isNew: boolean): boolean {
  return useSettled<string | null>(look, STEADY_AFTER_MS, isNew ? null : look) === look;
}
