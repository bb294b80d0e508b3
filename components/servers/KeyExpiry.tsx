import { useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useKeyExpiry } from '@/hooks/servers/useKeyExpiry';
import { useAction } from '@/hooks/ui/useAction';
import { useNow } from '@/hooks/ui/useNow';
import { t } from '@/localization';
import { needsWarning, parseKeyExpiry, typedKeyExpiry } from '@/services/connection/keyExpiry';
import { formatDate } from '@/services/time';
import { amendServer } from '@/stores/servers/servers';
import type { Server } from '@/types/server';

const words = t.keyExpiry;

function KeyExpiryDialog({ server, onClose }: { server: Server; onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState(typedKeyExpiry(server.keyExpiresAt));
  const [hasTried, setTried] = useState(false);
  const action = useAction();
  const { value, error } = parseKeyExpiry(typed, server.keyAddedAt, useNow(null));
  const save = async (): Promise<void> => {
    setTried(true);
    if (value !== undefined && (await action.run(() => amendServer(server.id, { keyExpiresAt: value }))))
      onClose();
  };
  return (
    <Dialog
      title={words.title}
      body={words.body}
      action={action}
      onClose={onClose}
      confirm={{ label: t.action.save, onPress: () => void save() }}
    >
      <Field
        label={words.field}
        placeholder={words.example}
        mono
        autoFocus
        value={typed}
        error={hasTried ? error : undefined}
        hint={value ? words.reads(formatDate(value)) : words.emptyHint}
        onChangeText={(text) => (setTyped(text), setTried(false))}
        onSubmitEditing={() => void save()}
      />
    </Dialog>
  );
}

/** When the key expires, and the way to note it. */
export function KeyExpiryRow({ server }: { server: Server }): ReactElement {
  const [isNoting, setNoting] = useState(false);
  const expiry = useKeyExpiry(server);
  const date = formatDate(expiry.at);
  return (
    <>
      <Row
        icon="hourglass-outline"
        tone={needsWarning(expiry) ? 'warning' : 'accent'}
        label={words.title}
        detail={
          expiry.phase === 'outlived' ? words.outlived(date) : expiry.isAssumed ? words.assumed(date) : date
        }
        onPress={() => setNoting(true)}
      />
      {isNoting && <KeyExpiryDialog server={server} onClose={() => setNoting(false)} />}
    </>
  );
}

export function KeyExpiryWarning({
  server,
  onReplace,
}: {
  server: Server;
  onReplace: () => void;
}): ReactElement | null {
  const [isNoting, setNoting] = useState(false);
  const expiry = useKeyExpiry(server);
  if (!needsWarning(expiry)) return null;
  const basis = expiry.isAssumed
    ? words.assumedFrom(formatDate(server.keyAddedAt))
    : words.noted(formatDate(expiry.at));
  return (
    <Notice tone="warning" icon="hourglass" title={words.warning(expiry)} body={`${basis} ${words.advice}`}>
      <ButtonRow>
        <Button kind="link" label={t.serverDetails.replaceKey} onPress={onReplace} />
        <Button kind="link" label={words.note} onPress={() => setNoting(true)} />
      </ButtonRow>
      {isNoting && <KeyExpiryDialog server={server} onClose={() => setNoting(false)} />}
    </Notice>
  );
}
