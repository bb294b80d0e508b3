import * as v from '@badrap/valita';
import { VERSION_ORIGINS, type PolicyHistory } from '@/types/history';
import { moment, oneOf, perServer, text } from './catalog';

const version = v.object({
  id: v.number(),
  updatedAt: moment,
  seenAt: v.number(),
  origin: oneOf(VERSION_ORIGINS),
  headline: text,
  patch: v.array(v.object({ offset: v.number(), length: v.number(), content: text })),
});

export const historyRecord = perServer<PolicyHistory>(
  'policy-history',
  v.object({ text, versions: v.array(version) }),
);
