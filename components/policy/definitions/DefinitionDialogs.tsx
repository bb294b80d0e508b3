import { useState, type ReactElement } from 'react';
import { DeleteDialog } from '@/components/policy/forms/DeleteDialog';
import { Dialog } from '@/components/ui/Dialog';
import { Notices, type NoticeItem } from '@/components/ui/Notices';
import { Text } from '@/components/ui/Text';
import type { DraftFormControls } from '@/hooks/policy/useDraftForm';
import { useFormSetting } from '@/hooks/policy/useFormSource';
import { useAction } from '@/hooks/ui/useAction';
import { t } from '@/localization';
import { deleteDefinition, renameDefinition } from '@/services/policy/edits/definitions';
import { nodesToWithdraw } from '@/services/policy/edits/withdrawals';
import { nodesWithTag } from '@/services/policy/names/meanings';
import type { Mention } from '@/services/policy/names/mentions';
import { bareName, renameObjection, writtenName } from '@/services/policy/names/naming';
import { holderName, onePerHolder, usesOf } from '@/services/policy/names/references';
import { cardKey } from '@/services/policy/outline/outline';
import type { Definition } from '@/types/policy';
import type { TailnetNode } from '@/types/tailnet';
import { NameField } from './NameField';

interface DefinitionDialogProps {
  definition: Definition;
  form: DraftFormControls;
  onClose: () => void;
}

/** A tag that an admin put on a node stays there. One that the node asked for lasts only while it is defined. */
function fateOfTag(nodes: TailnetNode[], tag: string): { keepers: number; loss: NoticeItem | false } {
  const carriers = nodesWithTag(nodes, tag);
  const askers = carriers.filter(({ advertisedTags }) => advertisedTags.includes(tag)).length;
  return {
    keepers: carriers.length - askers,
    loss: askers > 0 && {
      tone: 'warning',
      title: t.policyForm.askedFor(askers),
      body: t.policyForm.askedForHint,
    },
  };
}

export function RenameDefinitionDialog({ definition, form, onClose }: DefinitionDialogProps): ReactElement {
  const { document, scope } = useFormSetting();
  const action = useAction();
  const { section, name } = definition;
  const [typed, setTyped] = useState(bareName(definition));
  const renamed = { section, name: writtenName(section, typed) };
  const isUnchanged = renamed.name === name;
  const objection = isUnchanged ? null : renameObjection(renamed, document, scope);
  const { keepers, loss } = fateOfTag(scope.nodes, name);

  const rename = async (): Promise<void> => {
    form.submit({
      edit: (text) => renameDefinition(text, definition, renamed.name, scope.dialect),
      cardKey: cardKey.definition(renamed),
    });
    onClose();
  };
  return (
    <Dialog
      title={t.policyForm.renameTitle(name)}
      body={t.policyForm.renamedIn(onePerHolder(usesOf(document, definition, scope.dialect)).length)}
      action={action}
      onClose={onClose}
      confirm={{
        label: t.action.rename,
        disabled: isUnchanged || objection !== null,
        onPress: () => void action.run(rename),
      }}
    >
      <Notices
        items={[
          keepers > 0 && {
            tone: 'warning',
            title: t.policyForm.carried(keepers),
            body: t.policyForm.carriedHint(name),
          },
          loss,
        ]}
      />
      <NameField {...{ section, typed, objection }} onChange={setTyped} />
    </Dialog>
  );
}

export function DeleteDefinitionDialog({ definition, form, onClose }: DefinitionDialogProps): ReactElement {
  const { document, scope } = useFormSetting();
  const mentions = usesOf(document, definition, scope.dialect);
  const withdrawn = nodesToWithdraw(mentions);
  const goesWhole = ({ entry }: Mention): boolean => entry !== undefined && withdrawn.has(entry.node);
  const uses = onePerHolder(mentions);
  const thinned = uses.filter((use) => !goesWhole(use)).map(holderName);
  const lost = uses.filter(goesWhole).map(holderName);
  const { keepers, loss } = fateOfTag(scope.nodes, definition.name);
  return (
    <DeleteDialog
      what={definition.name}
      onDelete={() => form.remove((text) => deleteDefinition(text, definition, scope.dialect))}
      onClose={onClose}
    >
      {uses.length === 0 && <Text>{t.policyForm.notUsed}</Text>}
      <Notices
        items={[
          lost.length > 0 && {
            tone: 'warning',
            title: t.policyForm.alsoDeleted(lost),
            body: t.policyForm.alsoDeletedHint,
          },
          loss,
        ]}
      />
      {thinned.length > 0 && <Text>{t.policyForm.takenOutOf(thinned)}</Text>}
      {keepers > 0 && <Text>{t.policyForm.stillCarried(keepers)}</Text>}
    </DeleteDialog>
  );
}
