import { create } from 'zustand';
import { DOUBLE_TAP } from '@/constants/layout';

export interface Spot {
  x: number;
  y: number;
}

/** Where the last tap was, for as long as another there would be the second half of a double tap. */
export const useTappedSpot = create<{ spot: Spot | null }>(() => ({ spot: null }));

/** True for the second half of a double tap, whatever has come under the finger since the first. */
export function isSecondTap({ x, y }: Spot): boolean {
  const { spot } = useTappedSpot.getState();
  return spot !== null && Math.max(Math.abs(x - spot.x), Math.abs(y - spot.y)) < DOUBLE_TAP.reach;
}

export function rememberTap(spot: Spot): void {
  useTappedSpot.setState({ spot });
  const forget = (): void => useTappedSpot.setState((now) => (now.spot === spot ? { spot: null } : now));
  // Counted from after the tap's own work, behind which a second tap may be waiting.
  setTimeout(() => setTimeout(forget, DOUBLE_TAP.ms));
}
