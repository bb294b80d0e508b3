import { blankOf } from '../support/realHeadscale';

/** Finds the real program's release once, so that each suite can choose its tests by it. */
export default async function findRealRelease() {
  const { minor } = await blankOf(process.env.HEADSCALE_BIN);
  process.env.HEADSCALE_MINOR = String(minor);
}
