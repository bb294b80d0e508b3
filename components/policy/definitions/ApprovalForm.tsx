import type { ReactElement } from 'react';
import { NamePills } from '@/components/policy/cards/NamePills';
import { DeleteDialog } from '@/components/policy/forms/DeleteDialog';
import { DraftForm } from '@/components/policy/forms/DraftForm';
import { Gone } from '@/components/policy/forms/DraftScreen';
import { FormEnd } from '@/components/policy/forms/FormEnd';
import { NameList } from '@/components/policy/forms/NameList';
import { SuggestedField } from '@/components/policy/forms/SuggestedField';
import { SECTION_LOOKS } from '@/components/policy/looks';
import { Choices } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useDraftForm } from '@/hooks/policy/useDraftForm';
import { useFormSetting } from '@/hooks/policy/useFormSource';
import { t } from '@/localization';
import { changeApprovedRoute, deleteAutoApproval, setApprovers } from '@/services/policy/edits/approvers';
import { entriesOf } from '@/services/policy/edits/fields';
import { isAddress } from '@/services/policy/names/aliases';
import { suggestRoutes } from '@/services/policy/names/suggestions';
import { cardKey } from '@/services/policy/outline/outline';
import {
  approvalName,
  autoApprovalsIn,
  EXIT_NODE,
  type AutoApproval,
} from '@/services/policy/text/approvers';
import { cleanTyped } from '@/services/typedText';
import type { ListEntry } from '@/types/policy';

const KINDS = ['route', 'exitNode'] as const;

interface ApprovalValue {
  kind: (typeof KINDS)[number];
  typedRoute: string;
  approvers: ListEntry[];
}

const routeOf = ({ kind, typedRoute }: ApprovalValue): string =>
  kind === 'exitNode' ? EXIT_NODE : cleanTyped(typedRoute);

function objectionTo(value: ApprovalValue, otherRoutes: string[]): string | null {
  const route = routeOf(value);
  if (value.kind === 'route' && !(route.includes('/') && isAddress(route))) return t.policyForm.needsRoute;
  if (otherRoutes.includes(route)) return t.policyForm.hasApprovers(approvalName(route));
  return value.approvers.length === 0 ? t.policyForm.needsApprover : null;
}

function ApprovalFields({ approval }: { approval?: AutoApproval }): ReactElement {
  const { document, scope } = useFormSetting();
  const route = approval?.route;
  const otherRoutes = autoApprovalsIn(document).flatMap((each) => (each === approval ? [] : each.route));
  const current: ApprovalValue = {
    kind: route === EXIT_NODE ? 'exitNode' : 'route',
    typedRoute: route ?? '',
    approvers: entriesOf(approval?.approvers ?? []),
  };
  const form = useDraftForm(current, {
    objection: (value) => objectionTo(value, otherRoutes),
    apply: (text, value) =>
      setApprovers(
        changeApprovedRoute(text, route ?? routeOf(value), routeOf(value)),
        routeOf(value),
        value.approvers,
      ),
    cardKey: (value) => cardKey.approval(routeOf(value)),
  });
  const { value, change } = form;

  return (
    <DraftForm form={form}>
      {!approval && (
        <Choices
          label={t.policyForm.approves}
          options={KINDS}
          labels={t.policyForm.approvalKinds}
          chosen={value.kind}
          onChoose={(kind) => change({ kind })}
        />
      )}
      {value.kind === 'route' && (
        <SuggestedField
          label={t.policyForm.route}
          hint={t.policyForm.routeHint}
          value={value.typedRoute}
          onChange={(typedRoute) => change({ typedRoute })}
          pickLabel={t.policyForm.chooseRoute}
          suggest={() =>
            suggestRoutes(scope.nodes).map((each) => ({ ...each, ...SECTION_LOOKS.autoApprovers }))
          }
        />
      )}
      <NameList
        title={t.policyForm.approvers}
        addLabel={t.policyForm.addApprover}
        place="autoApprovers"
        entries={value.approvers}
        onChange={(approvers) => change({ approvers })}
      />
      {approval && (
        <FormEnd
          offset={approval.node.offset}
          renderDeleteDialog={(close) => (
            <DeleteDialog
              what={t.policyForm.approversOf(approvalName(approval.route))}
              onDelete={() => form.remove((text) => deleteAutoApproval(text, approval.route))}
              onClose={close}
            >
              <NamePills values={approval.approvers} place="autoApprovers" scope={scope} />
              <Text>{t.policyForm.keepsApprovals}</Text>
            </DeleteDialog>
          )}
        />
      )}
    </DraftForm>
  );
}

/** Without `route`, a new one. */
export function ApprovalForm({ route }: { route?: string }): ReactElement {
  const approval = autoApprovalsIn(useFormSetting().document).find((each) => each.route === route);
  return route !== undefined && !approval ? <Gone /> : <ApprovalFields approval={approval} />;
}
