import type { PolicyEdit } from '@/services/changes/steps';
import { abilitiesOf } from '@/services/headscale/releases';
import { bridgeRename, finishRename, removeUser } from '@/services/policy/edits/userEdits';
import { identitiesOf } from '@/services/policy/names/aliases';
import { referencesTo } from '@/services/policy/names/references';
import { parsePolicy } from '@/services/policy/text/document';
import { shownTailnet } from '@/stores/servers/queries';
import { drafts } from '@/stores/servers/serverRecords';
import type { Change } from '@/types/change';
import type { Server } from '@/types/server';
import { editDraft, repeating } from './drafts';

/**
 * Follows a finished rename or removal of a user whom only the draft names. It made no upload, and
 * so none carried the draft along.
 */
export function followUserChange({ id, release }: Server, change: Change): void {
  const draft = drafts.get(id);
  if (!draft || (change.kind !== 'rename' && change.kind !== 'remove')) return;

  const dialect = abilitiesOf(release).policy;
  const inUse = new Set(shownTailnet(id)?.users.flatMap((user) => identitiesOf(user, dialect)));
  const lost = identitiesOf(change.user, dialect).filter((identity) => !inUse.has(identity));
  const namesLost = (text: string): boolean => {
    const { document } = parsePolicy(text);
    return document !== undefined && referencesTo(document, lost, dialect).length > 0;
  };
  if (namesLost(draft.baseText) || !namesLost(draft.draftText)) return;

  const edit: PolicyEdit = (text) => {
    if (change.kind === 'remove') return removeUser(text, lost, dialect);
    const rename = { from: change.user.name, to: change.newName, shared: false };
    return finishRename(bridgeRename(text, rename, dialect), rename, dialect);
  };
  editDraft(id, (text) => repeating(edit)(text) ?? text);
}
