import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState, Loading } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useHistory } from '@/hooks/policy/useHistory';
import { usePolicy } from '@/hooks/policy/usePolicy';
import { useServerId } from '@/hooks/servers/useServer';
import { useAction } from '@/hooks/ui/useAction';
import { t } from '@/localization';
import { histories, useHistoryFailures } from '@/stores/policy/history';
import { openVersion } from './links';
import { VersionRow } from './VersionRow';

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
  const id = useServerId();
  const { policy } = usePolicy();
  const reading = useHistory();
  const failure = useHistoryFailures((failures) => failures[id]);
  if (!reading) return <Loading />;
  if (reading.state === 'unreadable') return <UnreadableHistory serverId={id} />;
  if (!reading.data)
    return <EmptyState icon="time-outline" title={t.history.empty} hint={t.history.emptyHint} />;

  const { text, versions } = reading.data;
  return (
    <ScrollBody>
      {!!failure && <Notice tone="warning" title={t.history.notStored} body={failure} />}
      <Section>
        {versions.map((version, index) => (
          <VersionRow
            key={version.id}
            version={version}
            isCurrent={index === 0 && text === policy?.text}
            onPress={() => openVersion(id, version.id)}
          />
        ))}
      </Section>
      <Text variant="caption" tone="faint" centered>
        {t.history.about}
      </Text>
    </ScrollBody>
  );
}
