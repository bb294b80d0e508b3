import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { announceSuccess } from '@/stores/device/feedback';
import { useServerForm } from '@/hooks/servers/useServerForm';
import { t } from '@/localization';
import { withTyped } from '@/services/connection/serverForm';
import type { Server } from '@/types/server';
import { CheckFailure } from './CheckResult';
import { leaveForNewServer, SameServerDialog } from './SameServerDialog';
import { HeaderFields, KeyField } from './SecretFields';

interface ReplaceKeyDialogProps {
  server: Server;
  /** Why the app is asking, when the admin did not. */
  reason?: string;
  /** Tries the saved key again, which may not be at fault. */
  onRetry?: () => void;
  onClose: () => void;
}

export function ReplaceKeyDialog({ server, reason, onRetry, onClose }: ReplaceKeyDialogProps): ReactElement {
  const state = useServerForm(server.id);
  const { form, reading, showsErrors, check, question, isBusy, error } = state;
  const replace = async (): Promise<void> => {
    const outcome = await state.test();
    if (outcome === 'stopped') return;
    onClose();
    if (outcome === 'forked') leaveForNewServer(server);
    else announceSuccess(t.serverDetails.keyReplaced);
  };
  if (question) return <SameServerDialog question={question} />;
  return (
    <Dialog
      title={t.serverDetails.replaceKey}
      body={[reason, t.serverDetails.replaceKeyBody].filter(Boolean).join(' ')}
      action={{ isBusy, error }}
      onClose={onClose}
      alternatives={onRetry && [{ label: t.action.retry, onPress: onRetry }]}
      confirm={{ label: t.action.save, disabled: !reading.needsTest, onPress: () => void replace() }}
    >
      <KeyField
        value={form.apiKey}
        error={showsErrors ? reading.errors.apiKey : undefined}
        onChange={(text) => state.edit((current) => withTyped(current, 'apiKey', text))}
      />
      {form.unused?.kind === 'severalKeys' && (
        <Notice tone="warning" title={t.serverForm.unused.severalKeys} />
      )}
      <HeaderFields state={state} canAdd={false} />
      {check && <CheckFailure check={check} />}
    </Dialog>
  );
}
