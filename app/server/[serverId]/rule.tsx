import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewRuleScreen, RuleScreen } from '@/components/policy/rules/RuleScreen';
import { RULE_SECTIONS } from '@/types/policy';

export default function RuleRoute(): ReactElement {
  const params = useLocalSearchParams<{ section?: string; index?: string; numbering?: string }>();
  const section = RULE_SECTIONS.find((known) => known === params.section) ?? 'acls';
  if (params.index === undefined) return <NewRuleScreen section={section} />;
  return (
    <RuleScreen section={section} index={Number(params.index)} isAsSaved={params.numbering === 'saved'} />
  );
}
