import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/layout';
import { useAbilities } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { addRule, updateRule } from '@/services/policy/edits/edits';
import {
  arePortsValid,
  destinationIn,
  tidyPorts,
  typedDestination,
  type Destination,
} from '@/services/policy/names/ports';
import { aliasProblems } from '@/services/policy/checks/validate';
import { AliasList } from './AliasList';
import { DraftForm, type DraftContext } from './DraftForm';

/** Without `index`, a new rule. */
export function RuleForm({
  index,
  model,
  tailnet,
}: DraftContext & { index: number | undefined }): ReactElement {
  const dialect = useAbilities().policy;
  const [rule] = useState(index === undefined ? undefined : model.acls[index]);
  const [src, setSrc] = useState(rule?.src ?? []);
  const [targets, setTargets] = useState<Destination[]>(() => (rule?.dst ?? []).map(destinationIn));

  const dst = targets.map(({ alias, ports }) => `${alias}:${tidyPorts(ports)}`);
  const aliases = targets.map(({ alias }) => alias);
  // What the rule already held is left to the server, which has accepted it.
  const hasBadPorts = (at: number): boolean =>
    !arePortsValid(tidyPorts(targets[at]?.ports ?? '')) && !rule?.dst.includes(dst[at] ?? '');
  const sourceProblems = aliasProblems(src, 'acls', model, dialect);
  const targetProblems = aliasProblems(aliases, 'acls', model, dialect);
  const objection =
    src.length === 0 || dst.length === 0
      ? t.policy.needsBothEnds
      : dst.some((_, at) => hasBadPorts(at))
        ? t.policy.portsRule
        : null;

  return (
    <DraftForm
      model={model}
      partOf={({ acls }) => index !== undefined && acls[index]}
      isDirty={JSON.stringify([src, dst]) !== JSON.stringify([rule?.src ?? [], rule?.dst ?? []])}
      objection={objection}
      apply={(text) =>
        index === undefined
          ? addRule(text, { src, dst })
          : updateRule(text, { section: 'acls', index }, { src, dst })
      }
    >
      {!!rule?.proto && <Notice tone="accent" title={t.policy.protoKept(rule.proto)} />}
      <AliasList
        title={t.policy.sources}
        addLabel={t.policy.addSource}
        {...{ model, tailnet }}
        aliases={src}
        problems={sourceProblems}
        onAdd={(alias) => setSrc([...src, alias])}
        onRemove={(at) => setSrc(src.filter((_, other) => other !== at))}
      />
      <AliasList
        title={t.policy.destinations}
        addLabel={t.policy.addDestination}
        {...{ model, tailnet, aliases }}
        allowsRepeats
        problems={targetProblems}
        onAdd={(value) => setTargets([...targets, typedDestination(value)])}
        onRemove={(at) => setTargets(targets.filter((_, other) => other !== at))}
        renderBelow={(at) => (
          <View style={styles.ports}>
            <Field
              label={t.policy.portsFor(aliases[at] ?? '')}
              placeholder={t.policy.portsHint}
              keyboardType="numbers-and-punctuation"
              mono
              value={targets[at]?.ports}
              error={targets[at]?.ports && hasBadPorts(at) ? t.policy.portsRule : null}
              onChangeText={(ports) =>
                setTargets(targets.map((target, other) => (other === at ? { ...target, ports } : target)))
              }
            />
          </View>
        )}
      />
    </DraftForm>
  );
}

const styles = StyleSheet.create({ ports: { paddingBottom: space.gap } });
