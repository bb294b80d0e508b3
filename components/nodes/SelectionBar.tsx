import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { ChangeRun } from '@/hooks/changes/useChange';
import type { Selection } from '@/hooks/nodes/useSelection';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { t } from '@/localization';
import { statusOf } from '@/services/nodes/status';
import type { TailnetNode } from '@/types/tailnet';
import { NodesDialog, type NodesQuestion } from './dialogs/NodesDialog';

interface SelectionBarProps {
  selection: Selection;
  /** The nodes that match the search and the filters. */
  listed: TailnetNode[];
  view: TailnetView;
  run: ChangeRun;
}

const words = t.nodes.selection;

function OnBackButton({ onBack }: { onBack: () => void }): null {
  useBackButton(onBack);
  return null;
}

export function SelectionBar({ selection, listed, view, run }: SelectionBarProps): ReactElement {
  const { moveNodes } = useAbilities();
  const isInFront = useIsFocused();
  const [question, setQuestion] = useState<NodesQuestion | null>(null);
  const chosen = view.tailnet.nodes.filter(selection.has);
  const unexpired = chosen.filter((node) => statusOf(node, view.now) !== 'expired');
  const asking = (
    act: NodesQuestion['act'],
    nodes: TailnetNode[],
  ): { disabled: boolean; onPress: () => void } => ({
    disabled: nodes.length === 0 || run.blockedBy !== null,
    onPress() {
      run.reset();
      setQuestion({ act, nodes });
    },
  });
  return (
    <Footer overTabs>
      <View style={styles.summary}>
        <Text variant="name" role="status">
          {words.count(chosen.length)}
        </Text>
        {listed.every(selection.has) ? (
          <Button kind="link" label={words.none} onPress={() => selection.set([])} />
        ) : (
          <Button
            kind="link"
            label={words.all(listed.length)}
            onPress={() => selection.set([...chosen, ...listed])}
          />
        )}
      </View>
      {moveNodes && <Button grows label={t.nodes.moveConfirm} {...asking('move', chosen)} />}
      <Button grows label={t.nodes.expireConfirm} {...asking('expire', unexpired)} />
      <Button grows kind="danger" label={t.action.delete} {...asking('delete', chosen)} />
      {isInFront && !question && <OnBackButton onBack={selection.end} />}
      {question && (
        <NodesDialog
          {...question}
          view={view}
          run={run}
          onConfirm={run.start}
          onClose={() => setQuestion(null)}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  summary: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -space.sm,
  },
});
