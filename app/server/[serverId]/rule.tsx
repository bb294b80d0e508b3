import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DraftScreen } from '@/components/policy/DraftForm';
import { RuleForm } from '@/components/policy/RuleForm';
import { t } from '@/localization';

export default function RuleRoute(): ReactElement {
  const param = useLocalSearchParams<{ index?: string }>().index ?? '';
  const index = /^\d+$/.test(param) ? Number(param) : undefined;
  return (
    <DraftScreen title={index === undefined ? t.policy.addRule : t.policy.editRule(index + 1)}>
      {(context) => <RuleForm index={index} {...context} />}
    </DraftScreen>
  );
}
