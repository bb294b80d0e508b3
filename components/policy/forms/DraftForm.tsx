import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/Field';
import { LeaveDialog } from '@/components/ui/LeaveDialog';
import { Footer, ScrollBody } from '@/components/ui/Screen';
import type { DraftFormControls } from '@/hooks/policy/useDraftForm';
import { useFormSetting } from '@/hooks/policy/useFormSource';
import { useAction } from '@/hooks/ui/useAction';
import { t } from '@/localization';

interface DraftFormProps {
  form: DraftFormControls & { value: unknown };
  children: ReactNode;
}

export function DraftForm({ form, children }: DraftFormProps): ReactElement {
  const { isEditable } = useFormSetting();
  const { run, error } = useAction();
  const [isApplied, setApplied] = useState(false);
  // An objection is about the value that was tried, so the next change puts it away.
  const [tried, setTried] = useState<string>();
  const done = async (): Promise<void> => {
    setTried(JSON.stringify(form.value));
    form.submit();
    setApplied(true);
  };
  const objection = tried === JSON.stringify(form.value) ? error : null;
  const problem = form.isOutdated ? t.policyForm.changedMeanwhile : objection;

  return (
    <>
      <ScrollBody isForm>{children}</ScrollBody>
      {isEditable && (
        <Footer>
          {problem !== null && (
            <View style={styles.wide}>
              <ErrorLine>{problem}</ErrorLine>
            </View>
          )}
          <Button
            grows
            kind="main"
            label={t.action.done}
            disabled={isApplied || form.isOutdated}
            onPress={() => void run(done)}
          />
        </Footer>
      )}
      <LeaveDialog guard={form.guard} />
    </>
  );
}

const styles = StyleSheet.create({ wide: { width: '100%' } });
