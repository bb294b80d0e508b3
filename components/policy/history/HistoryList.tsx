import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState, Loading } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Pinned } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useHistory } from '@/hooks/policy/useHistory';
import { usePolicy } from '@/hooks/policy/usePolicy';
import { useServer } from '@/hooks/servers/useServer';
import { useAction } from '@/hooks/ui/useAction';
import { t } from '@/localization';
import { histories, useHistoryFailures } from '@/stores/policy/history';
import { openVersion } from './links';
import { VersionCard } from './VersionCard';

function UnreadableHistory({ serverId }: { serverId: string }): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const action = useAction();
  const discard = (): void => void action.run(() => histories.discard(serverId));
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t.history.unreadable}
      hint={t.history.unreadableHint}
    >
      <Button kind="danger" label={t.action.discard} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title={t.history.discardTitle}
          action={action}
          onClose={() => setAsking(false)}
          confirm={{ label: t.action.discard, kind: 'danger', onPress: discard }}
        />
      )}
    </EmptyState>
  );
}

export function HistoryList(): ReactElement {
  const { id } = useServer();
  const { policy } = usePolicy();
  const reading = useHistory();
  const failure = useHistoryFailures((failures) => failures[id]);
  if (!reading) return <Loading />;
  if (reading.state === 'unreadable') return <UnreadableHistory serverId={id} />;

  const history = reading.data;
  const current = history?.text === policy?.text ? history?.versions[0] : undefined;
  return (
    <List
      items={history?.versions ?? []}
      keyExtractor={(version) => String(version.id)}
      renderItem={(version) => (
        <VersionCard
          version={version}
          isCurrent={version === current}
          onPress={() => openVersion(id, version.id)}
        />
      )}
      ListHeaderComponent={
        <Pinned>
          {failure ? (
            <Notice tone="warning" title={t.history.notStored} body={failure} />
          ) : (
            <Text variant="caption" tone="quiet">
              {t.history.about}
            </Text>
          )}
        </Pinned>
      }
      empty={<EmptyState icon="time-outline" title={t.history.empty} hint={t.history.emptyHint} />}
    />
  );
}
