import * as v from '@badrap/valita';
import type { Look, OwnWrite, PolicyCheck } from '@/types/overview';
import { moment, perServer, text, texts } from './catalog';

/** The ids of the concerns that the admin has muted. */
export const mutesRecord = perServer<string[]>('mutes', texts);

const sightings = v.array(v.tuple([text, text, text]));

// A cache, because it is a copy of the server's names.
export const lastLookRecord = perServer<Look>(
  'cache/last-look',
  v.object({ at: v.number(), nodes: sightings, users: sightings, policySeenAt: moment }),
);

export const ownWritesRecord = perServer<OwnWrite[]>(
  'own-writes',
  v.array(v.object({ at: v.number(), nodeIds: texts, userIds: texts, userNames: texts })),
);

export const policyCheckRecord = perServer<PolicyCheck>(
  'cache/checked-policy',
  v.object({
    basis: text,
    textDigest: text,
    findings: v.object({ refusals: v.number(), advice: v.number(), first: text, digest: text }).nullable(),
    hosts: v.array(v.tuple([text, text])),
  }),
);
