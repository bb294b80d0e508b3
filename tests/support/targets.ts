import { fakeDevices } from './fakeDevices';
import { startFakeHeadscale } from './headscale';
import { realDevices } from './realDevices';
import { startRealHeadscale } from './realHeadscale';

/** The servers that a suite runs against: the real program if one is named, else these fakes. */
export function targets(minors) {
  const program = process.env.HEADSCALE_BIN;
  if (program) {
    const start = (seed = {}) => startRealHeadscale(program, seed);
    return [
      { name: 'real Headscale', minor: Number(process.env.HEADSCALE_MINOR), start, devicesOf: realDevices },
    ];
  }
  return minors.map((minor) => ({
    name: `fake 0.${minor}`,
    minor,
    start: (seed = {}) => startFakeHeadscale(minor, seed),
    devicesOf: fakeDevices,
  }));
}
