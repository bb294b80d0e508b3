import { useState, type ReactElement } from 'react';
import { DraftForm } from '@/components/policy/forms/DraftForm';
import { FormEnd } from '@/components/policy/forms/FormEnd';
import { NameList } from '@/components/policy/forms/NameList';
import { SuggestedField } from '@/components/policy/forms/SuggestedField';
import { ALIAS_LOOKS } from '@/components/policy/looks';
import { DrawnLast } from '@/components/ui/DrawnLast';
import { Notice } from '@/components/ui/Notice';
import type { PickerOption } from '@/components/ui/PickerSheet';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDraftForm } from '@/hooks/policy/useDraftForm';
import { useFormSetting } from '@/hooks/policy/useFormSource';
import { t } from '@/localization';
import { offsetOfDefinition } from '@/services/policy/edits/definitions';
import { defineHost, setNamedList } from '@/services/policy/edits/edits';
import { entriesOf } from '@/services/policy/edits/fields';
import { isAddress } from '@/services/policy/names/aliases';
import { nameObjection, writtenName } from '@/services/policy/names/naming';
import { cardKey } from '@/services/policy/outline/outline';
import { cleanTyped } from '@/services/typedText';
import type { Definition, NamedSection } from '@/types/policy';
import type { TailnetNode } from '@/types/tailnet';
import { DeleteDefinitionDialog, RenameDefinitionDialog } from './DefinitionDialogs';
import { CheckAccessButton, DefinitionNodes, DefinitionUses } from './DefinitionUses';
import { NameField } from './NameField';

const addressOptions = (nodes: TailnetNode[]): PickerOption[] =>
  nodes.flatMap(({ givenName, ipAddresses: [address] }) =>
    address === undefined
      ? []
      : { ...ALIAS_LOOKS.address, value: address, label: givenName, detail: address },
  );

interface DefinitionFormProps {
  section: NamedSection;
  /** Without it, the admin chooses one. */
  name?: string;
  /** The start of that choice. */
  typed?: string;
}

/** A group, a tag or a host: what it holds, and where it is used. */
export function DefinitionForm({ section, name, typed = '' }: DefinitionFormProps): ReactElement {
  const { document, scope, isEditable } = useFormSetting();
  const [isRenaming, setRenaming] = useState(false);
  const isHost = section === 'hosts';
  const current = {
    typed,
    entries: entriesOf(isHost || !name ? [] : (scope.model[section].get(name) ?? [])),
    address: (name && scope.model.hosts.get(name)) || '',
  };
  const definitionOf = (value: typeof current): Definition => ({
    section,
    name: name ?? writtenName(section, value.typed),
  });
  const objectionToName = (value: typeof current): string | null =>
    name === undefined ? nameObjection(definitionOf(value), scope) : null;
  const form = useDraftForm(current, {
    objection: (value) =>
      objectionToName(value) ??
      (isHost && !isAddress(cleanTyped(value.address)) ? t.policyForm.needsAddress : null),
    apply: (text, value) =>
      isHost
        ? defineHost(text, definitionOf(value).name, cleanTyped(value.address))
        : setNamedList(text, section, definitionOf(value).name, value.entries),
    cardKey: (value) => cardKey.definition(definitionOf(value)),
  });
  const { value, change } = form;
  const definition = name === undefined ? undefined : { section, name };
  const offset = definition && offsetOfDefinition(document, definition);

  return (
    <DraftForm form={form}>
      {!definition && (
        <NameField
          section={section}
          typed={value.typed}
          objection={objectionToName(value)}
          onChange={(text) => change({ typed: text })}
        />
      )}
      {definition && offset === undefined && (
        <Notice
          tone="warning"
          title={t.policyNames.notDefined}
          body={isEditable && !form.isOutdated ? t.policyForm.doneDefines : null}
        />
      )}
      {isHost ? (
        <SuggestedField
          label={t.policyForm.hostAddress}
          hint={t.policyForm.hostAddressHint}
          value={value.address}
          onChange={(address) => change({ address })}
          pickLabel={t.policyForm.chooseNode}
          suggest={() => addressOptions(scope.nodes)}
        />
      ) : (
        <NameList
          title={t.policyForm.entries[section]}
          addLabel={t.policyForm.addEntry[section]}
          place={section}
          entries={value.entries}
          onChange={(entries) => change({ entries })}
        />
      )}
      {section === 'tagOwners' && (
        <Text variant="caption" tone="faint">
          {t.policyForm.ownersHint}
        </Text>
      )}
      {definition && (
        <DrawnLast>
          <DefinitionUses definition={definition} />
          <DefinitionNodes definition={definition} />
          <CheckAccessButton definition={definition} />
          {offset !== undefined && (
            <FormEnd
              offset={offset}
              renderDeleteDialog={(close) => (
                <DeleteDefinitionDialog {...{ definition, form }} onClose={close} />
              )}
            >
              {isEditable && (
                <Row icon="create-outline" label={t.action.rename} onPress={() => setRenaming(true)} />
              )}
            </FormEnd>
          )}
        </DrawnLast>
      )}
      {definition && isRenaming && (
        <RenameDefinitionDialog {...{ definition, form }} onClose={() => setRenaming(false)} />
      )}
    </DraftForm>
  );
}
