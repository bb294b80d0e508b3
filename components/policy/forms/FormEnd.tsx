import { useState, type ReactElement, type ReactNode } from 'react';
import { openPolicyText } from '@/components/policy/links';
import { TEXT_LOOK } from '@/components/policy/looks';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useFormSetting } from '@/hooks/policy/useFormSource';
import { t } from '@/localization';

interface FormEndProps {
  /** Where the form's subject is written. */
  offset: number;
  /** What only the text shows of it. */
  textNote?: string | null;
  renderDeleteDialog: (close: () => void) => ReactElement;
  /** Further rows. */
  children?: ReactNode;
}

/** The last things on the screen of something that is already in the policy. */
export function FormEnd({
  offset,
  textNote,
  renderDeleteDialog,
  children,
}: FormEndProps): ReactElement | null {
  const { serverId, isEditable, isCurrent } = useFormSetting();
  const [isDeleting, setDeleting] = useState(false);
  if (!isCurrent) return null;
  return (
    <>
      <Section>
        {children}
        <Row
          {...TEXT_LOOK}
          label={t.problems.showInText}
          detail={textNote}
          onPress={() => openPolicyText(serverId, offset)}
        />
      </Section>
      {isEditable && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={t.action.delete}
          onPress={() => setDeleting(true)}
        />
      )}
      {isDeleting && renderDeleteDialog(() => setDeleting(false))}
    </>
  );
}
