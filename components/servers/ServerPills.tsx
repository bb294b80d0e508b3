import type { ReactElement } from 'react';
import { Pill, Wrap } from '@/components/ui/Pill';
import type { Tone } from '@/constants/colors';
import { useKeyExpiry } from '@/hooks/servers/useKeyExpiry';
import { t } from '@/localization';
import { isPlainHttp } from '@/services/connection/address';
import { needsWarning } from '@/services/connection/keyExpiry';
import { abilitiesOf } from '@/services/headscale/releases';
import type { Server, ServerStatus } from '@/types/server';

export const STATUS_TONE: Record<ServerStatus, Tone> = {
  unknown: 'quiet',
  ok: 'good',
  unauthorized: 'danger',
  unreachable: 'warning',
  incompatible: 'danger',
};

export function ServerPills({ server }: { server: Server }): ReactElement {
  const { status, release, baseUrl, isDemo } = server;
  const expiry = useKeyExpiry(server);
  return (
    <Wrap>
      <Pill look="status" tone={STATUS_TONE[status]} label={t.server.status[status]} />
      <Pill tone="quiet" label={release.version} />
      {isDemo && <Pill tone="tag" label={t.server.demo} />}
      {isPlainHttp(baseUrl) && <Pill tone="warning" label={t.server.http} />}
      {!abilitiesOf(release).tested && <Pill tone="warning" label={t.server.untested} />}
      {!isDemo && needsWarning(expiry) && <Pill tone="warning" label={t.keyExpiry.warning(expiry)} />}
    </Wrap>
  );
}
