import { use, useState, type ReactElement } from 'react';
import { KeyExpiryDialog } from '@/components/servers/KeyExpiry';
import { AskForKeyContext } from '@/components/servers/OpenServer';
import { Button, ButtonRow, LinkButton } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/Field';
import { openChange } from '@/components/changes/links';
import { useChange } from '@/hooks/changes/useChange';
import { useServer, useServerId } from '@/hooks/servers/useServer';
import { useAction } from '@/hooks/ui/useAction';
import { t } from '@/localization';
import type { Comeback } from '@/services/nodes/revocations';
import type { Concern } from '@/services/overview/concerns';
import { journal } from '@/stores/changes/journal';
import { forgetRevocation } from '@/stores/nodes/revocations';
import type { Change } from '@/types/change';

interface WriteRemedyProps {
  label: string;
  change: Change;
  /** Settles it without a write. */
  alternative?: { label: string; onPress: () => void };
}

function WriteRemedy({ label, change, alternative }: WriteRemedyProps): ReactElement {
  const run = useChange();
  return (
    <>
      <ButtonRow>
        <Button
          kind="link"
          label={label}
          busy={run.isBusy}
          disabled={run.blockedBy !== null}
          onPress={() => run.start(change)}
        />
        {alternative && <Button kind="link" {...alternative} disabled={run.isBusy} />}
      </ButtonRow>
      {run.error !== null && <ErrorLine spaced>{run.error}</ErrorLine>}
    </>
  );
}

function ComebackRemedy({ revocation, change }: Comeback): ReactElement {
  const id = useServerId();
  return (
    <WriteRemedy
      label={revocation.prefixes ? t.comeback.withdrawAgain : t.comeback.expireAgain}
      change={change}
      alternative={{ label: t.comeback.accept, onPress: () => void forgetRevocation(id, revocation) }}
    />
  );
}

function ReviewRemedy({ change }: { change: Change }): ReactElement {
  const id = useServerId();
  return <LinkButton label={t.change.review} onPress={() => openChange(id, change)} />;
}

function JournalRemedy(): ReactElement {
  const id = useServerId();
  const { run, error } = useAction();
  return (
    <>
      <LinkButton label={t.action.discard} onPress={() => void run(() => journal.discard(id))} />
      {error !== null && <ErrorLine spaced>{error}</ErrorLine>}
    </>
  );
}

function KeyRemedy(): ReactElement {
  const server = useServer();
  const askForKey = use(AskForKeyContext);
  const [isNoting, setNoting] = useState(false);
  return (
    <ButtonRow>
      <Button kind="link" label={t.serverDetails.replaceKey} onPress={askForKey} />
      <Button kind="link" label={t.keyExpiry.note} onPress={() => setNoting(true)} />
      {isNoting && <KeyExpiryDialog server={server} onClose={() => setNoting(false)} />}
    </ButtonRow>
  );
}

/** The buttons that settle a concern from its own row, where there are any. */
export function remedyFor(concern: Concern): ReactElement | null {
  switch (concern.kind) {
    case 'comeback':
      return <ComebackRemedy {...concern.comeback} />;
    case 'policyDoubt':
      return <WriteRemedy label={t.policyDoubt.restore} change={{ kind: 'restorePolicy' }} />;
    case 'unfinished':
      return <ReviewRemedy change={concern.change} />;
    case 'journalUnreadable':
      return <JournalRemedy />;
    case 'apiKey':
      return <KeyRemedy />;
    default:
      return null;
  }
}
