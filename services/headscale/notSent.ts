import { t } from '@/localization';
import { lostContact } from './errors';

/** Contact was lost before the write itself, so the server is known to be as it was. */
export class NotSent extends Error {}

/** For a request that only prepares a write. */
export const beforeWriting = <T>(request: Promise<T>): Promise<T> =>
  request.catch((error: unknown) => {
    throw lostContact(error) ? new NotSent(t.failure.notSent(error.message)) : error;
  });
