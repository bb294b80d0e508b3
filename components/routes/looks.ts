import type { Tone } from '@/constants/colors';
import type { RouterState, RouteState } from '@/services/routes/table';

export const ROUTER_TONES: Record<RouterState, Tone> = {
  serving: 'good',
  standby: 'accent',
  checking: 'quiet',
  offline: 'danger',
  pending: 'warning',
  unadvertised: 'quiet',
};

export const ROUTE_TONES: Record<RouteState, Tone> = {
  up: 'good',
  lastRouter: 'warning',
  stalled: 'danger',
  down: 'danger',
  checking: 'quiet',
  pending: 'quiet',
  unused: 'quiet',
};
