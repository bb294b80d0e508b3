import { startFakeHeadscale } from './headscale';
import { startRealHeadscale } from './realHeadscale';

/** The servers that a suite runs against: the real program if one is named, else these fakes. */
export function targets(minors) {
  const program = process.env.HEADSCALE_BIN;
  if (program) return [{ name: 'real Headscale', start: (seed = {}) => startRealHeadscale(program, seed) }];
  return minors.map((minor) => ({
    name: `fake 0.${minor}`,
    start: (seed = {}) => startFakeHeadscale(minor, seed),
  }));
}
