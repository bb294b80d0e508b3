import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorLine } from '@/components/ui/Field';
import { EmptyState } from '@/components/ui/Hero';
import { useAction } from '@/hooks/ui/useAction';
import { t } from '@/localization';
import { addDemoServer } from '@/stores/servers/connections';
import { eraseServers, loadServers } from '@/stores/servers/servers';

export function NoServers(): ReactElement {
  const demo = useAction();
  const openDemo = async (): Promise<void> => router.push(`/server/${await addDemoServer()}/overview`);
  return (
    <EmptyState icon="server-outline" title={t.servers.empty} hint={t.servers.emptyHint}>
      <Button kind="main" icon="add" label={t.action.add} onPress={() => router.push('/add')} />
      <Button
        kind="link"
        label={t.servers.tryDemo}
        busy={demo.isBusy}
        onPress={() => void demo.run(openDemo)}
      />
      {demo.error !== null && <ErrorLine>{demo.error}</ErrorLine>}
    </EmptyState>
  );
}

export function UnreadableServers(): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const erasing = useAction();
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t.servers.unreadable}
      hint={t.servers.unreadableHint}
    >
      <Button kind="main" label={t.action.retry} onPress={() => void loadServers()} />
      <Button kind="danger" label={t.servers.startOver} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title={t.servers.startOver}
          body={t.servers.startOverBody}
          action={erasing}
          onClose={() => setAsking(false)}
          confirm={{ label: t.action.delete, kind: 'danger', onPress: () => void erasing.run(eraseServers) }}
        />
      )}
    </EmptyState>
  );
}
