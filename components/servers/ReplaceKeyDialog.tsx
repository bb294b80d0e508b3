import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { announceSuccess } from '@/stores/device/feedback';
import { useServerForm } from '@/hooks/servers/useServerForm';
import { t } from '@/localization';
import { findInPaste } from '@/services/connection/apiKey';
import type { Server } from '@/types/server';
import { CheckFailure } from './CheckResult';
import { HeaderFields, KeyField } from './SecretFields';

interface ReplaceKeyDialogProps {
  server: Server;
  /** Why the app is asking, when the admin did not. */
  reason?: string;
  onClose: () => void;
}

export function ReplaceKeyDialog({ server, reason, onClose }: ReplaceKeyDialogProps): ReactElement {
  const state = useServerForm(server.id);
  const { form, reading, showsErrors, check, isBusy, error } = state;
  const replace = async (): Promise<void> => {
    if (!(await state.test())) return;
    announceSuccess(t.serverDetails.keyReplaced);
    onClose();
  };
  return (
    <Dialog
      title={t.serverDetails.replaceKey}
      body={[reason, t.serverDetails.replaceKeyBody].filter(Boolean).join(' ')}
      action={{ isBusy, error }}
      onClose={onClose}
      confirm={{ label: t.action.save, disabled: !reading.needsTest, onPress: () => void replace() }}
    >
      <KeyField
        value={form.apiKey}
        error={showsErrors ? reading.errors.apiKey : undefined}
        // An address in the paste is ignored: this dialog never changes where the key goes.
        onChange={(text) =>
          state.edit((current) => ({ ...current, apiKey: findInPaste(text)?.apiKey ?? text }))
        }
      />
      <HeaderFields state={state} canAdd={false} />
      {check && <CheckFailure check={check} />}
    </Dialog>
  );
}
