import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ApprovalForm } from '@/components/policy/definitions/ApprovalForm';
import { DraftScreen } from '@/components/policy/forms/DraftScreen';
import { useFormSource } from '@/hooks/policy/useFormSource';
import { t } from '@/localization';
import { approvalName } from '@/services/policy/text/approvers';

export default function ApprovalRoute(): ReactElement {
  const { route } = useLocalSearchParams<{ route?: string }>();
  return (
    <DraftScreen
      title={route === undefined ? t.policy.add.autoApprovers : approvalName(route)}
      source={useFormSource()}
    >
      <ApprovalForm route={route} />
    </DraftScreen>
  );
}
