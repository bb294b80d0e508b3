import { useMemo, useState, type ReactElement } from 'react';
import { ChangeSummary } from '@/components/policy/saving/ChangeSummary';
import { LineDiff } from '@/components/policy/saving/LineDiff';
import { Card, Labelled } from '@/components/ui/Card';
import { EmptyState, Loading } from '@/components/ui/Hero';
import { Choices } from '@/components/ui/Pill';
import { ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useHistory } from '@/hooks/policy/useHistory';
import { useKnownPolicy } from '@/hooks/policy/usePolicy';
import { useAbilities } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { textAt } from '@/services/policy/history/versions';
import { summariseChange } from '@/services/policy/review/summary';
import { parsePolicy } from '@/services/policy/text/document';
import { restorable } from '@/stores/policy/saves';
import type { PolicyHistory, PolicyVersion } from '@/types/history';
import { RestoreVersion } from './RestoreVersion';
import { VersionRow } from './VersionRow';

const VIEWS = ['changed', 'restoring'] as const;

function Comparison({ before, after }: { before: string; after: string }): ReactElement {
  const dialect = useAbilities().policy;
  const summary = useMemo(() => {
    // A policy file can hold any text.
    const isBroken = [before, after].some((text) => text !== '' && parsePolicy(text).problem);
    return isBroken ? null : summariseChange(before, after, dialect);
  }, [before, after, dialect]);
  return (
    <>
      {summary && (
        <Card>
          <ChangeSummary summary={summary} />
        </Card>
      )}
      <Labelled title={t.saving.views.lines}>
        <LineDiff before={before} after={after} />
      </Labelled>
    </>
  );
}

function Version({ history, version }: { history: PolicyHistory; version: PolicyVersion }): ReactElement {
  const { policy, error } = useKnownPolicy();
  const index = history.versions.indexOf(version);
  const hasEarlier = index + 1 < history.versions.length;
  const [view, setView] = useState<(typeof VIEWS)[number]>(hasEarlier ? 'changed' : 'restoring');
  const text = useMemo(() => textAt(history, index), [history, index]);
  const earlier = useMemo(() => textAt(history, index + 1), [history, index]);

  function comparison(): ReactElement {
    if (view === 'changed') {
      if (!hasEarlier) return <Text tone="quiet">{t.history.noEarlier}</Text>;
      return <Comparison key={view} before={earlier} after={text} />;
    }
    if (!policy) return <Text tone="quiet">{error ?? t.general.loading}</Text>;
    if (policy.text === text) return <Text tone="quiet">{t.history.sameAsServer}</Text>;
    return <Comparison key={view} before={policy.text} after={restorable(text)} />;
  }

  return (
    <>
      <ScrollBody>
        <VersionRow version={version} isCurrent={index === 0 && policy?.text === text} />
        <Choices
          label={t.history.viewLabel}
          options={VIEWS}
          labels={t.history.views}
          chosen={view}
          onChoose={setView}
        />
        {comparison()}
      </ScrollBody>
      <RestoreVersion text={text} policy={policy} />
    </>
  );
}

/** What one version changed, what restoring it would change, and the way to restore it. */
export function VersionDetails({ versionId }: { versionId: number }): ReactElement {
  const reading = useHistory();
  if (!reading) return <Loading />;
  const version = reading.data?.versions.find(({ id }) => id === versionId);
  if (!reading.data || !version)
    return <EmptyState icon="time-outline" tone="quiet" title={t.history.gone} />;
  return <Version history={reading.data} version={version} />;
}
