import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Card';
import { Remark } from '@/components/ui/Row';
import { t } from '@/localization';

export function Doubts({ doubts }: { doubts: string[] }): ReactElement | null {
  if (doubts.length === 0) return null;
  return (
    <Section title={t.access.cannotTell}>
      {doubts.map((doubt) => (
        <Remark key={doubt}>{doubt}</Remark>
      ))}
    </Section>
  );
}
