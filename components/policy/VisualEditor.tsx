import { useState, type ReactElement } from 'react';
import { SectionLabel } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { usePolicyText, type PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useAbilities, useServer } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import type { PolicyDocument } from '@/services/policy/text/document';
import { deleteRule, swapRuleWithNext } from '@/services/policy/edits/edits';
import { otherSections } from '@/services/policy/text/sections';
import { trafficUnder } from '@/services/policy/review/summary';
import { parseForCards } from '@/services/policy/checks/validate';
import { NAMED_SECTIONS, type Definition, type Rule } from '@/types/policy';
import { openDefinition, openRule } from './links';
import { NeedsTextView } from './NeedsTextView';
import { NamedCard, RuleCard, type RuleActions } from './PolicyCards';

type Item = { key: string } & (
  | { type: 'label'; title: string }
  | { type: 'named'; definition: Definition; values: string[] }
  | { type: 'rule'; rule: Rule; index: number }
  | { type: 'note'; title: string; body?: string }
);

function itemsFor({ model }: PolicyDocument, otherKeys: string[], noRulesNote: () => string): Item[] {
  const label = (section: keyof typeof t.policy.sections): Item => ({
    type: 'label',
    key: section,
    title: t.policy.sections[section],
  });
  const named = NAMED_SECTIONS.filter((section) => model[section].size > 0).flatMap((section) => [
    label(section),
    ...[...model[section]].map(([name, values]): Item => ({
      type: 'named',
      key: `${section} ${name}`,
      definition: { section, name },
      values: [values].flat(),
    })),
  ]);
  const others: Item = {
    type: 'note',
    key: 'others',
    title: t.policy.otherSections,
    body: otherKeys.join(', '),
  };
  return [
    ...(otherKeys.length > 0 ? [others] : []),
    label('acls'),
    ...(model.acls.length === 0 ? [{ type: 'note', key: 'no-rules', title: noRulesNote() } as const] : []),
    ...model.acls.map((rule, index): Item => ({ type: 'rule', key: `rule ${index}`, rule, index })),
    ...named,
  ];
}

export function VisualEditor({ editor: { isEditable, edit } }: { editor: PolicyDraftState }): ReactElement {
  const text = usePolicyText();
  const { id } = useServer();
  const dialect = useAbilities().policy;
  const pull = useRefresh(true);
  // With the text that it was chosen in, as a refetch could put another rule at that index.
  const [doomed, setDoomed] = useState<{ index: number; text: string } | null>(null);

  const { document, problem } = parseForCards(text);
  if (problem) return <NeedsTextView text={text} problem={problem} />;

  const actions: RuleActions = {
    edit: (index) => openRule(id, { section: 'acls', index }, 'draft'),
    remove: (index) => setDoomed({ index, text }),
    swapWithNext: (index) => edit((current) => swapRuleWithNext(current, { section: 'acls', index })),
  };
  const renderItem = (item: Item): ReactElement => {
    switch (item.type) {
      case 'label':
        return <SectionLabel>{item.title}</SectionLabel>;
      case 'note':
        return <Notice tone="accent" title={item.title} body={item.body} />;
      case 'named':
        return (
          <NamedCard
            name={item.definition.name}
            values={item.values}
            onEdit={isEditable ? () => openDefinition(id, item.definition) : undefined}
          />
        );
      case 'rule':
        return (
          <RuleCard
            rule={item.rule}
            index={item.index}
            isLast={item.index === document.model.acls.length - 1}
            actions={isEditable ? actions : undefined}
          />
        );
    }
  };
  const remove = (index: number): void => {
    setDoomed(null);
    edit((current) => (current === text ? deleteRule(current, { section: 'acls', index }) : current));
  };

  return (
    <>
      <List
        items={itemsFor(
          document,
          otherSections(document, dialect).map(({ key }) => key),
          () => t.policy.noRules[trafficUnder(document, dialect)],
        )}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        pull={pull}
      />
      {doomed?.text === text && (
        <Dialog
          title={t.policy.deleteRule(doomed.index + 1)}
          body={t.policy.deleteRuleBody}
          onClose={() => setDoomed(null)}
          confirm={{ label: t.action.delete, kind: 'danger', onPress: () => remove(doomed.index) }}
        />
      )}
    </>
  );
}
