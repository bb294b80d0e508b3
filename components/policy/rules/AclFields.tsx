import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NameList } from '@/components/policy/forms/NameList';
import { Section } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';
import { Choice, Wrap } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/layout';
import type { DraftFormState } from '@/hooks/policy/useDraftForm';
import { useFormSetting } from '@/hooks/policy/useFormSource';
import { t } from '@/localization';
import { hasPorts } from '@/services/policy/checks/traffic';
import { asksForPorts, hasBadPorts, type RuleValue } from '@/services/policy/edits/ruleValues';
import { typedDestination } from '@/services/policy/names/ports';
import { spellTyped } from '@/services/policy/names/suggestions';
import type { ListEntry } from '@/types/policy';

function Ports({ target, onChange }: { target: ListEntry; onChange: (ports: string) => void }): ReactElement {
  const { value, ports = '' } = target;
  return (
    <View style={styles.ports}>
      <Field
        label={t.policyForm.portsFor(value)}
        placeholder={t.policyForm.portsHint}
        keyboardType="numbers-and-punctuation"
        mono
        value={ports}
        error={ports !== '' && hasBadPorts(target) ? t.policyForm.portsRule : null}
        onChangeText={onChange}
      />
      {target.origin === undefined && (
        <Wrap>
          {t.policyForm.commonPorts.map((common) => (
            <Choice
              key={common.value}
              label={common.label}
              isChosen={common.value === ports}
              onPress={() => onChange(common.value)}
            />
          ))}
        </Wrap>
      )}
    </View>
  );
}

function Protocol({ proto, onChange }: { proto: string; onChange: (proto: string) => void }): ReactElement {
  const { scope, isEditable } = useFormSetting();
  const [isPicking, setPicking] = useState(false);
  const optionOf = (value: string): PickerOption => ({
    value,
    icon: 'pulse',
    label: value || t.policyForm.defaultProtocol,
    detail:
      t.policyForm.protocolHints[value] ??
      (hasPorts(value.toLowerCase(), scope.dialect) ? '' : t.policyForm.noPorts),
  });
  const { icon, label, detail } = optionOf(proto);
  return (
    <>
      <Section title={t.policyForm.protocol}>
        <Row {...{ icon, label, detail }} onPress={isEditable ? () => setPicking(true) : undefined} />
      </Section>
      {isPicking && (
        <PickerSheet
          title={t.policyForm.protocol}
          options={['', ...scope.dialect.protocols].map(optionOf)}
          fromTyped={(typed) => typed.toLowerCase()}
          isComplete={(typed) => /^\d+$/.test(typed)}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** What a rule of `acls` has beside its sources. */
export function AclFields({ form: { value, change } }: { form: DraftFormState<RuleValue> }): ReactElement {
  const { scope, isEditable } = useFormSetting();
  const { dst, proto } = value;
  const addTarget = (picked: string): void => {
    const { alias, ports } = typedDestination(picked);
    change({ dst: [...dst, { value: spellTyped(alias, 'acls.dst', scope), ports }] });
  };
  const renderPorts = (target: ListEntry): ReactElement => (
    <Ports
      target={target}
      onChange={(ports) =>
        change({ dst: dst.map((other) => (other === target ? { ...target, ports } : other)) })
      }
    />
  );
  return (
    <>
      <NameList
        title={t.policyForm.destinations}
        addLabel={t.policyForm.addDestination}
        place="acls.dst"
        entries={dst}
        onChange={(entries) => change({ dst: entries })}
        onAdd={addTarget}
        renderBelow={isEditable && asksForPorts(value, scope.dialect) ? renderPorts : undefined}
      />
      <Protocol proto={proto} onChange={(picked) => change({ proto: picked })} />
    </>
  );
}

const styles = StyleSheet.create({ ports: { gap: space.xs, paddingBottom: space.md } });
