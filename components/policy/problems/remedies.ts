import { openDefinition } from '@/components/policy/links';
import { t } from '@/localization';
import { applyEdits } from '@/services/policy/text/splices';
import { editDraft } from '@/stores/policy/drafts';
import type { Finding } from '@/types/findings';

export interface Remedy {
  label: string;
  /** It opens another screen, and does not edit the draft itself. */
  leaves: boolean;
  apply: () => void;
}

/** The one-tap ways to mend a finding of `text`, likeliest first. */
export function remediesFor(serverId: string, text: string, finding: Finding): Remedy[] {
  const { likely, missing, offset, length = 0 } = finding;
  const remedies: Remedy[] = [];
  if (likely) {
    const edit = { offset, length, content: likely.replacement };
    // The place is good only for the text in which it was found.
    const mend = (current: string): string => (current === text ? applyEdits(text, [edit]) : current);
    remedies.push({
      label: t.action.use(likely.name),
      leaves: false,
      apply: () => editDraft(serverId, mend),
    });
  }
  if (missing) {
    const apply = (): void => openDefinition(serverId, missing);
    remedies.push({ label: t.policy.define(missing.name), leaves: true, apply });
  }
  return remedies;
}
