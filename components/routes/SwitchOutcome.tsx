import type { ReactElement } from 'react';
import { AccessEffects } from '@/components/access/AccessEffects';
import { asWarnings } from '@/components/nodes/warnings';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorLine } from '@/components/ui/Field';
import { Notices } from '@/components/ui/Notices';
import type { RouteSwitch } from '@/hooks/nodes/useRouteSwitch';
import { t } from '@/localization';
import { altersAccess } from '@/services/access/changes/effects';
import { routeName } from '@/services/nodes/routes';
import type { Situation } from '@/services/users/impact';

interface SwitchOutcomeProps {
  routeSwitch: RouteSwitch;
  situation: Situation | null;
}

/** What follows a tap on a route's switch: the question, if there is one, or else any failure. */
export function SwitchOutcome({ routeSwitch, situation }: SwitchOutcomeProps): ReactElement | null {
  const { run, question, confirm, cancel } = routeSwitch;
  if (!question) return run.error === null ? null : <ErrorLine spaced>{run.error}</ErrorLine>;
  const { change, cautions } = question;
  // With an offline router left, the policy still allows a subnet that nobody can reach.
  const showsEffects = change.approved || (situation !== null && altersAccess(change, situation));
  const title = change.approved ? t.routes.approveTitle : t.routes.withdrawTitle;
  return (
    <Dialog
      title={title(routeName(change.prefixes), change.node.name)}
      action={run}
      onClose={cancel}
      confirm={
        change.approved
          ? { label: t.routes.approve, disabled: !situation, onPress: confirm }
          : { label: t.routes.withdraw, kind: 'danger', onPress: confirm }
      }
    >
      <Notices items={asWarnings(cautions)} />
      {situation && showsEffects && <AccessEffects change={change} situation={situation} />}
    </Dialog>
  );
}
