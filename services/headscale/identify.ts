import type { Release } from '@/types/server';
import { HeadscaleError } from './errors';
import { inferredRelease, NEWEST_KNOWN, OLDEST_TESTED } from './releases';
import { anyObjectReply, versionReply, type WireNode, type WireUser } from './replies';
import { api, type Transport } from './transport';

type Range = readonly [oldest: number, newest: number];

const overlap = (a: Range, b: Range): Range => [Math.max(a[0], b[0]), Math.min(a[1], b[1])];

/** Headscale sends every field of a record, set or not, so the first of each shows the release's shape. */
export function rangeFromShapes(node: WireNode | undefined, user: WireUser | undefined): Range {
  let range: Range = [OLDEST_TESTED, Infinity];
  if (user) range = overlap(range, user.displayName === undefined ? [23, 23] : [24, Infinity]);
  if (node) {
    range = overlap(range, node.availableRoutes === undefined ? [23, 25] : [26, Infinity]);
    range = overlap(range, node.tags === undefined ? [23, 27] : [28, Infinity]);
  }
  return range;
}

export function fitsShapes(release: Release, [oldest, newest]: Range): boolean {
  return release.newest >= oldest && release.oldest <= newest;
}

/**
 * The version that the server reports, from 0.27. Builds between releases say "dev" or carry the
 * previous tag in a pseudo-version, so only a release tag counts.
 */
export async function reportedRelease(call: Transport, signal?: AbortSignal): Promise<Release | null> {
  // A proxy may pass nothing outside /api, and an outage shows in the calls made beside this one.
  const reply = await call({ path: '/version', signal }, versionReply).catch(() => null);
  const match = /^v?((\d+)\.(\d+)\.\d+(?:-(?:alpha|beta|rc)\.?\d*)?)(?:\+[\w.]+)?$/.exec(
    reply?.version ?? '',
  );
  if (!match?.[1]) return null;
  const minor = Number(match[2]) * 1000 + Number(match[3]);
  return { oldest: minor, newest: minor, version: match[1], source: 'reported' };
}

interface Probe {
  path: string;
  /** The first release that answers differently from those before it. */
  since: number;
  isNewer: (status: number) => boolean;
}

// Each is a GET that works on a server with no users or nodes.
const PROBES: Probe[] = [
  { since: 24, path: api`/user?id=x`, isNewer: (status) => status !== 200 },
  { since: 26, path: api`/routes`, isNewer: (status) => status !== 200 },
  { since: 27, path: api`/health`, isNewer: (status) => status === 200 },
  { since: 28, path: api`/node/1/user`, isNewer: (status) => status === 404 },
  { since: 29, path: api`/policy/check`, isNewer: (status) => status !== 404 },
  { since: 30, path: api`/policy/check`, isNewer: (status) => status === 405 },
];

/** Only an answer of Headscale's own counts: a proxy's 404 must not pass for an older release. */
async function probeStatus(call: Transport, path: string, signal?: AbortSignal): Promise<number> {
  try {
    await call({ path, signal }, anyObjectReply);
    return 200;
  } catch (error) {
    if (!(error instanceof HeadscaleError) || error.kind === 'unauthorized') throw error;
    const { status = 0, fromHeadscale, text } = error.evidence;
    // 0.30 answers unknown paths and methods without a JSON body.
    const fromNewRouter = status === 405 || text === '404 page not found';
    if (!fromHeadscale && !fromNewRouter) throw error;
    return status;
  }
}

/** Narrows what the shapes say with as few calls as it can, and never past the evidence. */
export async function inferRelease(call: Transport, shapes: Range, signal?: AbortSignal): Promise<Release> {
  let [oldest, newest] = overlap(shapes, [OLDEST_TESTED, NEWEST_KNOWN]);
  if (oldest > newest) throw new HeadscaleError('incompatible');
  let source: Release['source'] = 'shape';
  for (const { since, path, isNewer } of PROBES) {
    if (since <= oldest || since > newest) continue;
    source = 'probe';
    if (isNewer(await probeStatus(call, path, signal))) oldest = since;
    else newest = since - 1;
  }
  return inferredRelease(oldest, newest, source);
}
