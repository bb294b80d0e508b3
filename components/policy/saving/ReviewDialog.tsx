import { useMemo, useState, type ReactElement } from 'react';
import { AccessEffects } from '@/components/access/AccessEffects';
import { Dialog } from '@/components/ui/Dialog';
import { Choices } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { PolicySave } from '@/hooks/policy/usePolicySave';
import { useAbilities, useTailnet } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { findingsAdded } from '@/services/policy/checks/findings';
import { isRefusal } from '@/services/policy/checks/refusals';
import { summariseChange } from '@/services/policy/review/summary';
import { ruleName } from '@/services/policy/text/rules';
import type { SavePolicy } from '@/types/change';
import type { Finding } from '@/types/findings';
import { ChangeSummary, SummaryPart } from './ChangeSummary';
import { LineDiff } from './LineDiff';
import { RefusalDialog } from './RefusalDialog';
import { TrafficNotice } from './TrafficNotice';

const VIEWS = ['summary', 'lines'] as const;
const WARNINGS_SHOWN = 3;

function NewWarnings({ warnings }: { warnings: Finding[] }): ReactElement | null {
  if (warnings.length === 0) return null;
  return (
    <SummaryPart
      tone="warning"
      title={t.saving.newWarnings(warnings.length)}
      unlisted={warnings.length - WARNINGS_SHOWN}
    >
      {warnings.slice(0, WARNINGS_SHOWN).map(({ offset, message, rule }) => (
        <Text key={offset}>{rule ? t.problems.within(ruleName(rule), message) : message}</Text>
      ))}
    </SummaryPart>
  );
}

interface ReviewDialogProps {
  change: SavePolicy;
  saving: PolicySave;
  onUpload: () => void;
  onClose: () => void;
}

/** The last look at a save, or at its undoing: what is wrong with it, or else all that it changes. */
export function ReviewDialog({ change, saving, onUpload, onClose }: ReviewDialogProps): ReactElement {
  const { base, text, isDraft } = change;
  const abilities = useAbilities();
  const dialect = abilities.policy;
  const tailnet = useTailnet()?.tailnet ?? null;
  const [view, setView] = useState<(typeof VIEWS)[number]>('summary');
  const summary = useMemo(() => summariseChange(base.text, text, dialect), [base.text, text, dialect]);

  const findings = findingsAdded(base.text, text, abilities, tailnet);
  const [refusal, ...others] = findings.filter(isRefusal);
  if (refusal && isDraft)
    return <RefusalDialog text={text} refusal={refusal} others={others.length} onClose={onClose} />;

  const policy = { ...base, mode: 'database', unreadable: null } as const;
  return (
    <Dialog
      title={isDraft ? t.saving.summaryTitle : t.saving.undoTitle}
      action={refusal ? { ...saving, blockedBy: t.saving.cannotUndo(refusal.message) } : saving}
      onClose={onClose}
      confirm={{ label: t.saving.upload, onPress: onUpload }}
    >
      <TrafficNotice summary={summary} />
      <Choices
        label={t.saving.viewLabel}
        options={VIEWS}
        labels={t.saving.views}
        chosen={view}
        onChoose={setView}
      />
      {view === 'lines' ? (
        <LineDiff before={base.text} after={text} />
      ) : (
        <>
          <ChangeSummary summary={summary} />
          {tailnet && <AccessEffects change={change} situation={{ tailnet, abilities, policy }} />}
          <NewWarnings warnings={findings.filter((finding) => !isRefusal(finding))} />
        </>
      )}
    </Dialog>
  );
}
