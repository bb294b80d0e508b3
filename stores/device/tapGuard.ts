import { create } from 'zustand';
import { DOUBLE_TAP } from '@/constants/layout';

export interface Spot {
  x: number;
  y: number;
}

/** Where the last tap was, for as long as another there would be the second half of a double tap. */
export const useTappedSpot = create<{ spot: Spot | null }>(() => ({ spot: null }));

/** False for the second half of a double tap, whatever has come under the finger since the first. */
export function admitTap(spot: Spot): boolean {
  const last = useTappedSpot.getState().spot;
  if (last && Math.max(Math.abs(spot.x - last.x), Math.abs(spot.y - last.y)) < DOUBLE_TAP.reach) return false;
  useTappedSpot.setState({ spot });
  const forget = (): void => useTappedSpot.setState((now) => (now.spot === spot ? { spot: null } : now));
  // Counted from after the tap's own work, behind which a second tap may be waiting.
  setTimeout(() => setTimeout(forget, DOUBLE_TAP.ms));
  return true;
}
