import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Row } from '@/components/ui/Row';
import { useAbilities, useServer } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { kindOf, type AliasKind } from '@/services/policy/names/aliases';
import { spellTyped, suggestAliases } from '@/services/policy/names/suggestions';
import type { PolicyModel, PolicyProblem } from '@/types/policy';
import type { Tailnet } from '@/types/tailnet';
import { ALIAS_LOOKS } from './AliasPills';
import { ProblemNotice } from './ProblemNotice';

interface AliasListProps {
  title: string;
  addLabel: string;
  aliases: string[];
  model: PolicyModel;
  tailnet: Tailnet;
  /** What the picker offers. Without it, everything. */
  kinds?: AliasKind[];
  /** One target can be listed twice, with different ports. */
  allowsRepeats?: boolean;
  problems: Omit<PolicyProblem, 'offset'>[];
  onAdd: (alias: string) => void;
  onRemove: (index: number) => void;
  renderBelow?: (index: number) => ReactNode;
}

/** An editable list of users, groups, tags, hosts or addresses, with its picker. */
export function AliasList({
  title,
  addLabel,
  aliases,
  model,
  tailnet,
  kinds,
  allowsRepeats,
  problems,
  onAdd,
  onRemove,
  renderBelow,
}: AliasListProps): ReactElement {
  const { id } = useServer();
  const dialect = useAbilities().policy;
  const [isPicking, setPicking] = useState(false);
  const isOffered = (alias: string): boolean => allowsRepeats || !aliases.includes(alias);
  return (
    <>
      <Section title={title}>
        {aliases.map((alias, index) => (
          <Fragment key={index}>
            <Row
              {...ALIAS_LOOKS[kindOf(alias)]}
              label={alias}
              trailing={
                <IconButton icon="close" label={t.action.remove(alias)} onPress={() => onRemove(index)} />
              }
            />
            {renderBelow?.(index)}
          </Fragment>
        ))}
        <Row icon="add" label={addLabel} onPress={() => setPicking(true)} />
      </Section>
      {[...new Map(problems.map((problem) => [problem.message, problem.missing]))].map(
        ([message, missing]) => (
          <ProblemNotice key={message} serverId={id} title={message} missing={missing} />
        ),
      )}
      {isPicking && (
        <PickerSheet
          title={addLabel}
          options={suggestAliases(model, tailnet, dialect)
            .filter(({ value, kind }) => (!kinds || kinds.includes(kind)) && isOffered(value))
            .map(({ value, kind, detail }) => ({ value, label: value, detail, ...ALIAS_LOOKS[kind] }))}
          fromTyped={(typed) => spellTyped(typed, model, tailnet, dialect, kinds !== undefined)}
          onPick={(alias) => isOffered(alias) && onAdd(alias)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
