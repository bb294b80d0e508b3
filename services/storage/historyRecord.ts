import * as v from 'valibot';
import { VERSION_ORIGINS, type PolicyHistory } from '@/types/history';
import { moment, perServer, text } from './catalog';

const version = v.object({
  id: v.number(),
  updatedAt: moment,
  seenAt: v.number(),
  origin: v.picklist(VERSION_ORIGINS),
  headline: text,
  patch: v.array(v.object({ offset: v.number(), length: v.number(), content: text })),
});

export const historyRecord = perServer<PolicyHistory>(
  'policy-history',
  v.object({ text, versions: v.array(version) }),
);
