import { useState, type ReactElement } from 'react';
import { openNewCard } from '@/components/policy/links';
import { SECTION_LOOKS } from '@/components/policy/looks';
import { Button } from '@/components/ui/Button';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { useAbilities, useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { cardSections, type CardSection } from '@/services/policy/outline/sections';

export function AddToPolicy(): ReactElement {
  const id = useServerId();
  const dialect = useAbilities().policy;
  const [isPicking, setPicking] = useState(false);
  const options = cardSections(dialect).map((section) => ({
    ...SECTION_LOOKS[section],
    value: section,
    label: t.policy.kinds[section],
    detail: t.policy.purposes[section],
  }));
  return (
    <>
      <Button grows icon="add" label={t.action.add} onPress={() => setPicking(true)} />
      {isPicking && (
        <PickerSheet
          title={t.policy.addTitle}
          options={options}
          onPick={(section) => openNewCard(id, section as CardSection)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
