import { useEffect, type ReactElement } from 'react';
import { openPolicyText } from '@/components/policy/links';
import { remediesFor, type Remedy } from '@/components/policy/problems/remedies';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { describeProblem } from '@/services/policy/text/document';
import { buzz } from '@/stores/device/feedback';
import type { Finding } from '@/types/findings';

interface RefusalDialogProps {
  /** The draft's. */
  text: string;
  refusal: Finding;
  /** How many follow this one. */
  others: number;
  onClose: () => void;
}

/** Stands in for the summary while the server would refuse the draft. A mend brings up what comes next. */
export function RefusalDialog({ text, refusal, others, onClose }: RefusalDialogProps): ReactElement {
  const id = useServerId();
  useEffect(() => buzz('failure'), []);
  const show: Remedy = {
    label: t.problems.showInText,
    leaves: true,
    apply: () => openPolicyText(id, refusal.offset),
  };
  const [best = show, ...rest] = remediesFor(id, text, refusal);
  const asButton = ({ label, leaves, apply }: Remedy): { label: string; onPress: () => void } => ({
    label,
    onPress() {
      if (leaves) onClose();
      apply();
    },
  });
  return (
    <Dialog
      title={t.saving.fixFirst}
      cancelLabel={t.general.keepEditing}
      onClose={onClose}
      alternatives={rest.map(asButton)}
      confirm={asButton(best)}
    >
      <Text selectable>{describeProblem(text, refusal)}</Text>
      {others > 0 && <Text tone="quiet">{t.problems.more(others)}</Text>}
    </Dialog>
  );
}
