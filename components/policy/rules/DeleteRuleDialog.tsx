import { useState, type ReactElement } from 'react';
import { RuleFlow } from '@/components/policy/cards/RuleFlow';
import { DeleteDialog } from '@/components/policy/forms/DeleteDialog';
import { Labelled } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { t } from '@/localization';
import { deleteRule, detachComment } from '@/services/policy/edits/edits';
import { commentsOfRule } from '@/services/policy/edits/ruleComments';
import type { NameScope } from '@/services/policy/names/meanings';
import type { PolicyDocument } from '@/services/policy/text/document';
import { EMPTY_RULE, ruleAt, ruleNoun } from '@/services/policy/text/rules';
import type { RulePlace } from '@/types/policy';

interface DeleteRuleDialogProps {
  place: RulePlace;
  document: PolicyDocument;
  scope: NameScope;
  onDelete: (edit: (text: string) => string) => void;
  onClose: () => void;
}

/** Shows the rule, and every comment that would go with it. */
export function DeleteRuleDialog({
  place,
  document,
  scope,
  onDelete,
  onClose,
}: DeleteRuleDialogProps): ReactElement {
  const [keepsHeading, setKeepsHeading] = useState(false);
  const { above, others } = commentsOfRule(document.text, place);
  const lost = keepsHeading ? others : [...above, ...others];
  return (
    <DeleteDialog
      what={ruleNoun(place)}
      onDelete={() => onDelete((text) => deleteRule(keepsHeading ? detachComment(text, place) : text, place))}
      onClose={onClose}
    >
      <RuleFlow rule={ruleAt(document, place) ?? EMPTY_RULE} section={place.section} scope={scope} />
      {lost.length > 0 && (
        <Labelled title={t.policyForm.deletedWith}>
          <Text variant="mono" tone="quiet">
            {lost.join('\n')}
          </Text>
        </Labelled>
      )}
      {above.length > 0 && (
        <Checkbox label={t.policyForm.keepComment} isChecked={keepsHeading} onChange={setKeepsHeading} />
      )}
    </DeleteDialog>
  );
}
