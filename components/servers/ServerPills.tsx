import type { ReactElement } from 'react';
import { Pill, Wrap } from '@/components/ui/Pill';
import type { Tone } from '@/constants/colors';
import { t } from '@/localization';
import { isPlainHttp } from '@/services/connection/address';
import { abilitiesOf } from '@/services/headscale/releases';
import type { Server, ServerStatus } from '@/types/server';

export const STATUS_TONE: Record<ServerStatus, Tone> = {
  unknown: 'quiet',
  ok: 'good',
  unauthorized: 'danger',
  unreachable: 'warning',
  incompatible: 'danger',
};

export function ServerPills({
  server: { status, release, baseUrl, isDemo },
}: {
  server: Server;
}): ReactElement {
  return (
    <Wrap>
      <Pill look="status" tone={STATUS_TONE[status]} label={t.server.status[status]} />
      <Pill tone="quiet" label={release.version} />
      {isDemo && <Pill tone="tag" label={t.server.demo} />}
      {isPlainHttp(baseUrl) && <Pill tone="warning" label={t.server.http} />}
      {!abilitiesOf(release).tested && <Pill tone="warning" label={t.server.untested} />}
    </Wrap>
  );
}
