import { startRealHeadscale } from '../support/realHeadscale';

/** Finds the real program's release once, so that each suite can choose its tests by it. */
export default async function findRealRelease() {
  const { minor, stop } = await startRealHeadscale(process.env.HEADSCALE_BIN, {});
  process.env.HEADSCALE_MINOR = String(minor);
  await stop();
}
