import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { Attention } from '@/hooks/overview/useAttention';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { CONCERN_KINDS, type ConcernKind } from '@/services/overview/concerns';
import { subjectOf } from '@/services/overview/wording';
import { ConcernRow } from './ConcernRow';
import { openConcerns } from './links';
import { CONCERN_LOOKS, MOST_OF_A_KIND } from './looks';

const SEVERAL: Partial<Record<ConcernKind, (count: number) => string>> = t.attention.several;

/** The Overview's list, which stays short however large the tailnet. */
export function Concerns({ attention }: { attention: Attention }): ReactElement | null {
  const { active, muted, context } = attention;
  const id = useServerId();
  if (active.length === 0 && muted.length === 0) return null;

  const rowsOf = (kind: ConcernKind): ReactElement[] => {
    const concerns = active.filter((concern) => concern.kind === kind);
    const title = concerns.length > MOST_OF_A_KIND && SEVERAL[kind]?.(concerns.length);
    if (!title)
      return concerns.map((concern) => <ConcernRow key={concern.id} concern={concern} context={context} />);
    return [
      <Row
        key={kind}
        {...CONCERN_LOOKS[kind]}
        label={title}
        detail={t.attention.firstOf(
          concerns.slice(0, MOST_OF_A_KIND).map((concern) => subjectOf(concern, context)),
          concerns.length,
        )}
        onPress={() => openConcerns(id, kind)}
      />,
    ];
  };
  return (
    <Section>
      {CONCERN_KINDS.flatMap(rowsOf)}
      {muted.length > 0 && (
        <Row
          icon="notifications-off-outline"
          tone="quiet"
          label={t.attention.muted}
          detail={t.attention.mutedHint}
          value={t.figure(muted.length)}
          onPress={() => openConcerns(id, 'muted')}
        />
      )}
    </Section>
  );
}
