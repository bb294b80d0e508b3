import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Fact, Remark, Row } from '@/components/ui/Row';
import { Header, Screen, ScrollBody, ScrollTarget } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/ui/useAction';
import { useConnectionCheck } from '@/hooks/servers/useConnectionCheck';
import { t } from '@/localization';
import { limitsInWords } from '@/services/headscale/releaseNews';
import { formatDateTime } from '@/services/time';
import { recheckServer } from '@/stores/servers/connections';
import type { Server } from '@/types/server';
import { CheckResult } from './CheckResult';
import { DeleteServerDialog } from './DeleteServerDialog';
import { KeyExpiryRow } from './KeyExpiry';
import { ReplaceKeyDialog } from './ReplaceKeyDialog';
import { ServerPills } from './ServerPills';

const words = t.serverDetails;

function ReleaseLimits({ release }: Pick<Server, 'release'>): ReactElement | null {
  const limits = limitsInWords(release);
  if (limits.length === 0) return null;
  return (
    <Section title={words.limits(release.version)}>
      {limits.map((limit) => (
        <Remark key={limit}>{limit}</Remark>
      ))}
    </Section>
  );
}

function Management({ server, onReplaceKey }: { server: Server; onReplaceKey: () => void }): ReactElement {
  const { id, isDemo } = server;
  const checker = useConnectionCheck();
  const checking = useAction();
  const checkAgain = (): void => void checking.run(() => recheckServer(server, checker.start));
  return (
    <>
      <Section title={words.manage}>
        {checking.isBusy ? (
          <Row icon="stop-circle-outline" label={t.action.cancel} onPress={checker.reset} />
        ) : (
          <Row icon="pulse" label={words.checkAgain} onPress={checkAgain} />
        )}
        {!isDemo && <Row icon="key-outline" label={words.replaceKey} onPress={onReplaceKey} />}
        {!isDemo && <KeyExpiryRow server={server} />}
        {!isDemo && (
          <Row
            icon="create-outline"
            label={t.action.edit}
            onPress={() => router.push(`/manage/${id}/edit`)}
          />
        )}
      </Section>
      {checker.check && (
        <ScrollTarget>
          <CheckResult check={checker.check} />
        </ScrollTarget>
      )}
    </>
  );
}

export function ServerDetails({ server }: { server: Server }): ReactElement {
  const { label, baseUrl, release, policyMode, responseMs, lastSyncAt, keyAddedAt, headerNames, isDemo } =
    server;
  const [dialog, setDialog] = useState<'key' | 'delete' | null>(null);

  return (
    <Screen>
      <Header title={words.title} />
      <ScrollBody>
        <Card>
          <Text variant="heading">{label}</Text>
          <ServerPills server={server} />
        </Card>
        {isDemo && <Notice tone="accent" title={t.server.demoNote} />}
        {/* A check belongs to the key and address that it was made with, and each save has its own entry. */}
        <Management key={server.keyRef} server={server} onReplaceKey={() => setDialog('key')} />
        <Section title={words.connection}>
          <Fact label={words.address} value={baseUrl} mono copies={baseUrl} />
          <Fact label={words.version} value={release.version} note={words.foundBy[release.source]} />
          <Fact label={words.policyMode} value={t.policy.mode[policyMode]} />
          <Fact
            label={words.responseTime}
            value={responseMs === null ? t.time.unknown : t.time.milliseconds(responseMs)}
          />
          <Fact label={words.lastSync} value={formatDateTime(lastSyncAt, t.time.never)} />
          <Fact label={words.keyAdded} value={formatDateTime(keyAddedAt)} />
          {headerNames.length > 0 && <Fact label={words.headers} value={headerNames.join('\n')} mono />}
        </Section>
        <ReleaseLimits release={release} />
        <Button
          kind="danger"
          icon="trash-outline"
          label={t.action.delete}
          onPress={() => setDialog('delete')}
        />
      </ScrollBody>
      {dialog === 'key' && <ReplaceKeyDialog server={server} onClose={() => setDialog(null)} />}
      {dialog === 'delete' && (
        <DeleteServerDialog
          server={server}
          onClose={() => setDialog(null)}
          onDeleted={() => router.dismissTo('/')}
        />
      )}
    </Screen>
  );
}
