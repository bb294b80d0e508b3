import { useState, type ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { useAbilities } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { isAddress, type AliasKind } from '@/services/policy/names/aliases';
import { defineHost, setNamedList, type NamedListSection } from '@/services/policy/edits/edits';
import { aliasProblems } from '@/services/policy/checks/validate';
import { cleanTyped } from '@/services/typedText';
import { AliasList } from './AliasList';
import { DraftForm, type DraftContext } from './DraftForm';

const KINDS: Record<NamedListSection, AliasKind[]> = { groups: ['user'], tagOwners: ['user', 'group'] };

/** A group's members or a tag's owners. */
export function NamedListForm({
  section,
  name,
  model,
  tailnet,
}: DraftContext & { section: NamedListSection; name: string }): ReactElement {
  const dialect = useAbilities().policy;
  const [initial] = useState(model[section].get(name) ?? []);
  const [values, setValues] = useState(initial);
  return (
    <DraftForm
      model={model}
      partOf={(current) => current[section].get(name)}
      isDirty={values !== initial}
      objection={null}
      apply={(text) => setNamedList(text, section, name, values)}
    >
      <AliasList
        title={t.policy.entries[section]}
        addLabel={t.policy.addEntry[section]}
        {...{ model, tailnet }}
        aliases={values}
        kinds={KINDS[section]}
        problems={aliasProblems(values, section, model, dialect)}
        onAdd={(alias) => setValues([...values, alias])}
        onRemove={(at) => setValues(values.filter((_, other) => other !== at))}
      />
    </DraftForm>
  );
}

export function HostForm({ name, model }: DraftContext & { name: string }): ReactElement {
  const [initial] = useState(model.hosts.get(name) ?? '');
  const [typed, setTyped] = useState(initial);
  const address = cleanTyped(typed);
  return (
    <DraftForm
      model={model}
      partOf={({ hosts }) => hosts.get(name)}
      isDirty={typed !== initial}
      objection={isAddress(address) ? null : t.policyProblem.badHost(name)}
      apply={(text) => (address === initial ? text : defineHost(text, name, address))}
    >
      <Field
        label={t.policy.hostAddress}
        hint={t.policy.hostAddressHint}
        keyboardType="numbers-and-punctuation"
        mono
        value={typed}
        onChangeText={setTyped}
      />
    </DraftForm>
  );
}
