import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProblemList } from '@/components/policy/problems/ProblemList';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { t } from '@/localization';

export default function ProblemsRoute(): ReactElement {
  const { of } = useLocalSearchParams<{ of?: string }>();
  return (
    <ServerScreen title={t.problems.title}>{() => <ProblemList ofSaved={of === 'saved'} />}</ServerScreen>
  );
}
