import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { PolicyUpload } from '@/hooks/policy/usePolicyUpload';
import { useAbilities } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { summariseChange } from '@/services/policy/review/summary';
import { ChangeSummary } from './ChangeSummary';

export function ConflictDialog({
  uploading,
  onReload,
}: {
  uploading: PolicyUpload;
  onReload: () => void;
}): ReactElement | null {
  const dialect = useAbilities().policy;
  const { conflict, overwrite, dismissConflict } = uploading;
  if (!conflict) return null;
  return (
    <Dialog
      title={t.policy.conflictTitle}
      body={t.policy.conflictBody}
      action={uploading}
      onClose={dismissConflict}
      alternative={{ label: t.policy.reload, onPress: onReload }}
      confirm={{ label: t.policy.overwrite, kind: 'danger', onPress: overwrite }}
    >
      <Text variant="label">{t.policy.overwriteEffect}</Text>
      <ChangeSummary summary={summariseChange(conflict.current.text, conflict.text, dialect)} />
    </Dialog>
  );
}
