import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { useAbilities } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { targetOf } from '@/services/changes/targets';
import { nodeNameProblem } from '@/services/nodes/names';
import { cleanTyped } from '@/services/typedText';
import type { OneNodeProps } from './props';

export function RenameDialog({ node, run, onConfirm, onClose }: OneNodeProps): ReactElement {
  const [typed, setTyped] = useState(node.givenName);
  const newName = cleanTyped(typed);
  const problem = nodeNameProblem(newName, useAbilities());
  const save = (): void => {
    if (newName === node.givenName) onClose();
    else if (problem === null) onConfirm({ kind: 'renameNode', node: targetOf(node), newName });
  };
  return (
    <Dialog
      title={t.nodes.renameTitle}
      action={run}
      onClose={onClose}
      confirm={{ label: t.action.save, disabled: problem !== null, onPress: save }}
    >
      <Field
        label={t.general.name}
        mono
        autoFocus
        value={typed}
        onChangeText={setTyped}
        error={problem}
        hint={t.nodes.nameRule}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
