import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoMatches } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useCheckedText } from '@/hooks/policy/useCheckedText';
import type { PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { nameOf } from '@/services/directory';
import type { NameScope } from '@/services/policy/names/meanings';
import { cardKey, findingsByCard, type Chapter, type PolicyCard } from '@/services/policy/outline/outline';
import type { Found } from '@/services/policy/outline/search';
import type { PolicyDocument } from '@/services/policy/text/document';
import type { PolicyView } from '@/stores/policy/policyViews';
import type { RulePlace } from '@/types/policy';
import { OtherSections } from './OtherSections';
import { ApprovalCard, DefinitionCard, RuleCard } from './PolicyCards';
import { PolicyStatus } from './PolicyStatus';
import { RuleMenu, type ChosenRule } from './RuleMenu';
import { SectionHead } from './SectionHead';

type Item = PolicyCard | { type: 'head'; key: string; chapter: Chapter };

const itemsOf = (chapters: Chapter[]): Item[] =>
  chapters.flatMap((chapter): Item[] => [{ type: 'head', key: chapter.section, chapter }, ...chapter.cards]);

interface CardListProps extends Pick<PolicyView, 'card'> {
  document: PolicyDocument;
  scope: NameScope;
  editor: PolicyDraftState;
  outline: Chapter[];
  /** What a search has left of the outline. */
  found: Found | null;
}

export function CardList({ document, scope, editor, outline, found, card }: CardListProps): ReactElement {
  const serverId = useServerId();
  const pull = useRefresh(true);
  const checked = useCheckedText(document.text);
  // Those of an earlier text could land on the wrong cards.
  const byCard = findingsByCard(document, checked?.text === document.text ? checked.findings : []);
  const [chosen, setChosen] = useState<ChosenRule | null>(null);
  if (chosen && chosen.text !== document.text) setChosen(null);
  const [litKey, setLitKey] = useState<string>();
  const items = itemsOf(found?.chapters ?? outline);

  const [reveal, setReveal] = useState<Pick<PolicyView, 'card'> & { index: number }>();
  if (card !== reveal?.card) {
    const index = items.findIndex(({ key }) => key === card?.key);
    setReveal(card && { card, index: Math.max(index, 0) });
    setLitKey(card?.key);
  }

  const { isEditable, hasDraft } = editor;
  const choose = (place: RulePlace): void => setChosen({ place, text: document.text });
  const renderItem = (item: Item): ReactElement => {
    if (item.type === 'head') return <SectionHead chapter={item.chapter} {...{ document, isEditable }} />;
    const isLit = hasDraft && item.key === litKey;
    const shared = { serverId, scope, isEditable, isLit, finding: byCard.get(item.key) };
    switch (item.type) {
      case 'rule':
        return <RuleCard {...shared} document={document} place={item.place} onMore={choose} />;
      case 'definition':
        return <DefinitionCard {...shared} document={document} definition={item.definition} />;
      case 'approval':
        return <ApprovalCard {...shared} approval={item.approval} />;
    }
  };
  const header = (
    <View style={styles.header}>
      {found?.user && <Text tone="quiet">{t.policy.alsoCovering(nameOf(found.user))}</Text>}
      {!found && (
        <PolicyStatus findings={checked?.findings ?? null}>
          <OtherSections document={document} />
        </PolicyStatus>
      )}
    </View>
  );

  return (
    <>
      <List
        items={items}
        view={found?.query}
        reveal={reveal}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={header}
        empty={<NoMatches />}
        pull={pull}
      />
      {chosen && (
        <RuleMenu
          {...{ chosen, document, scope, editor }}
          onChange={setChosen}
          onMoved={(place) => setLitKey(place ? cardKey.rule(place) : undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.edge, paddingBottom: space.xs } });
