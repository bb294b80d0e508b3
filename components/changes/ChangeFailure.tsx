import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { ChangeRun } from '@/hooks/changes/useChange';
import { t } from '@/localization';
import { wordsFor } from '@/services/changes/wording';

/** Heads a screen that has come back from a change's progress, because nothing came of the change. */
export function ChangeFailure({ run: { last, error } }: { run: ChangeRun }): ReactElement | null {
  if (!last || error === null) return null;
  return <Notice tone="danger" title={t.change.failed(wordsFor(last.change).title, error)} />;
}
