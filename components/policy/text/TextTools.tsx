import type { ReactElement } from 'react';
import { EditorBar, EditorSwitch } from '@/components/policy/tab/EditorBar';
import { IconButton, LinkButton } from '@/components/ui/Button';
import { t } from '@/localization';
import type { Command } from '@/types/codeView';

interface TextToolsProps {
  isEditable: boolean;
  hasKeyboard: boolean;
  run: (command: Command) => void;
  onFind: () => void;
}

export function TextTools({ isEditable, hasKeyboard, run, onFind }: TextToolsProps): ReactElement {
  // The keyboard covers Save, and only the page can close one that it has opened.
  const done = <LinkButton icon="chevron-down" label={t.action.done} onPress={() => run({ name: 'blur' })} />;
  return (
    <EditorBar main={hasKeyboard ? done : <EditorSwitch editor="text" />}>
      {isEditable && (
        <>
          <IconButton
            repeats
            icon="arrow-undo"
            label={t.policyText.undo}
            onPress={() => run({ name: 'undo' })}
          />
          <IconButton
            repeats
            icon="arrow-redo"
            label={t.policyText.redo}
            onPress={() => run({ name: 'redo' })}
          />
        </>
      )}
      <IconButton icon="search" label={t.policyText.find} onPress={onFind} />
    </EditorBar>
  );
}
