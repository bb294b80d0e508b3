import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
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

export function KeyExpiryDialog({ server, onClose }: { server: Server; onClose: () => void }): ReactElement {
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
