import type { Release } from '@/types/server';
import type { HeadscaleClient } from './HeadscaleClient';
import type { Endpoint } from './http';
import { nodeCalls } from './nodeCalls';
import { policyCalls } from './policyCalls';
import { tailnetReader } from './tailnetReader';
import { createTransport } from './transport';
import { userCalls } from './userCalls';

export function createHeadscaleClient(endpoint: Endpoint, lastKnown?: Release): HeadscaleClient {
  const call = createTransport(endpoint);
  const { readTailnet, release, noteServerTime } = tailnetReader(call, lastKnown);
  const users = userCalls(call, release);
  return {
    readTailnet,
    ...users.calls,
    ...nodeCalls(call, release, users.confirm, noteServerTime),
    ...policyCalls(call, release),
  };
}
