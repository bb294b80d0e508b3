import { useMemo, type ReactElement } from 'react';
import { Labelled } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { PolicySave } from '@/hooks/policy/usePolicySave';
import { useAbilities } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { mergePolicies } from '@/services/policy/merging/merge';
import { summariseChange } from '@/services/policy/review/summary';
import type { SavePolicy } from '@/types/change';
import { ChangeSummary } from './ChangeSummary';

interface ConflictDialogProps {
  saving: PolicySave;
  onReload: () => void;
  onClose: () => void;
  /** Each gets the save that the admin chose. */
  onOverwrite: (change: SavePolicy) => void;
  onMerge: (change: SavePolicy) => void;
}

function Conflict({
  change,
  current,
  saving,
  onReload,
  onClose,
  onOverwrite,
  onMerge,
}: ConflictDialogProps & NonNullable<PolicySave['conflict']>): ReactElement {
  const dialect = useAbilities().policy;
  const [base, mine, theirs] = [change.base.text, change.text, current.text];
  const merged = useMemo(() => mergePolicies({ base, mine, theirs }), [base, mine, theirs]);
  const summary = useMemo(() => summariseChange(base, theirs, dialect), [base, theirs, dialect]);

  // Only the version that the admin was told of is replaced; a newer one asks again.
  const onTheirs = { ...change, base: current };
  const reload = { label: t.saving.reload, onPress: onReload };
  const overwrite = {
    label: t.saving.overwrite,
    kind: 'danger',
    onPress: () => onOverwrite(onTheirs),
  } as const;
  const merge = merged !== null && {
    label: t.saving.merge,
    onPress: () => onMerge({ ...onTheirs, text: merged }),
  };
  return (
    <Dialog
      title={t.saving.conflictTitle}
      body={t.saving.conflictBody[merge ? 'mergeable' : 'overlapping']}
      action={saving}
      onClose={onClose}
      alternatives={merge ? [reload, overwrite] : [reload]}
      confirm={merge || overwrite}
    >
      <Labelled title={t.saving.theirChanges}>
        {base === theirs ? (
          <Text tone="quiet">{t.saving.sameText}</Text>
        ) : (
          <ChangeSummary summary={summary} />
        )}
      </Labelled>
    </Dialog>
  );
}

export function ConflictDialog(props: ConflictDialogProps): ReactElement | null {
  const { conflict } = props.saving;
  return conflict && <Conflict {...props} {...conflict} />;
}
