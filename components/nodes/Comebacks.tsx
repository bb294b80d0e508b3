import type { ReactElement } from 'react';
import { ButtonRow, LinkButton } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useChange } from '@/hooks/changes/useChange';
import { useServer, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { comebacksIn, revocationKey, type Comeback } from '@/services/nodes/revocations';
import { routeName } from '@/services/nodes/routes';
import { forgetRevocation, revocations } from '@/stores/nodes/revocations';

function ComebackNotice({ revocation, node, change }: Comeback): ReactElement {
  const { id } = useServer();
  const run = useChange();
  const { prefixes } = revocation;
  return (
    <Notice
      tone="danger"
      title={
        prefixes ? t.comeback.route(routeName(prefixes), node.givenName) : t.comeback.expiry(node.givenName)
      }
      body={prefixes ? t.comeback.routeHint : t.comeback.expiryHint}
    >
      <ButtonRow>
        <LinkButton
          label={prefixes ? t.comeback.withdrawAgain : t.comeback.expireAgain}
          busy={run.isBusy}
          disabled={run.blockedBy !== null}
          onPress={() => run.start(change)}
        />
        <LinkButton
          label={t.comeback.accept}
          disabled={run.isBusy}
          onPress={() => void forgetRevocation(id, revocation)}
        />
      </ButtonRow>
      {run.error !== null && <ErrorLine>{run.error}</ErrorLine>}
    </Notice>
  );
}

/** What the admin revoked and a restart brought back, until they revoke it again or accept it. */
export function Comebacks({ view }: { view: TailnetView }): ReactElement[] {
  const revoked = revocations.useReading(useServer().id)?.data ?? [];
  return comebacksIn(revoked, view.tailnet).map((comeback) => (
    <ComebackNotice key={revocationKey(comeback.revocation)} {...comeback} />
  ));
}
