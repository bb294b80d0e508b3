import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HostForm, NamedListForm } from '@/components/policy/DefinitionForm';
import { DraftScreen } from '@/components/policy/DraftForm';
import { NotFoundScreen } from '@/components/ui/Fallbacks';
import { NAMED_SECTIONS } from '@/types/policy';

export default function DefinitionRoute(): ReactElement {
  const params = useLocalSearchParams<{ section?: string; name?: string }>();
  const section = NAMED_SECTIONS.find((known) => known === params.section);
  const { name } = params;
  if (!section || !name) return <NotFoundScreen />;
  return (
    <DraftScreen title={name}>
      {(context) =>
        section === 'hosts' ? (
          <HostForm name={name} {...context} />
        ) : (
          <NamedListForm section={section} name={name} {...context} />
        )
      }
    </DraftScreen>
  );
}
