import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DefinitionForm } from '@/components/policy/definitions/DefinitionForm';
import { DraftScreen } from '@/components/policy/forms/DraftScreen';
import { NotFoundScreen } from '@/components/ui/Fallbacks';
import { useFormSource } from '@/hooks/policy/useFormSource';
import { t } from '@/localization';
import { NAMED_SECTIONS } from '@/types/policy';

export default function DefinitionRoute(): ReactElement {
  const { name, typed, ...params } = useLocalSearchParams<{
    section?: string;
    name?: string;
    typed?: string;
  }>();
  const source = useFormSource();
  const section = NAMED_SECTIONS.find((known) => known === params.section);
  if (!section) return <NotFoundScreen />;
  return (
    <DraftScreen title={name ?? t.policy.add[section]} source={source}>
      <DefinitionForm section={section} name={name} typed={typed} />
    </DraftScreen>
  );
}
