import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { PolicySave } from '@/hooks/policy/usePolicySave';
import { useAbilities } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { summariseChange } from '@/services/policy/review/summary';
import { ChangeSummary } from './ChangeSummary';

interface ConflictDialogProps {
  saving: PolicySave;
  onReload: () => void;
  onClose: () => void;
}

export function ConflictDialog({ saving, onReload, onClose }: ConflictDialogProps): ReactElement | null {
  const dialect = useAbilities().policy;
  if (!saving.conflict) return null;
  const { change, current } = saving.conflict;
  // Only the version that the admin was told of is overwritten; a newer one asks again.
  const overwrite = (): void => saving.save({ ...change, base: current });
  return (
    <Dialog
      title={t.saving.conflictTitle}
      body={t.saving.conflictBody}
      action={saving}
      onClose={onClose}
      alternative={{ label: t.saving.reload, onPress: onReload }}
      confirm={{ label: t.saving.overwrite, kind: 'danger', onPress: overwrite }}
    >
      <Text variant="label">{t.saving.overwriteEffect}</Text>
      <ChangeSummary summary={summariseChange(current.text, change.text, dialect)} />
    </Dialog>
  );
}
