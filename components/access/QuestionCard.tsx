import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { ErrorLine } from '@/components/ui/Field';
import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';
import { Row } from '@/components/ui/Row';
import type { TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { accessModelOf } from '@/services/access/model/model';
import { readParty, typedAddress } from '@/services/access/questions/parties';
import { readService, serviceName, writeService } from '@/services/access/questions/services';
import { partyName } from '@/services/access/words/parties';
import { foldText, search } from '@/services/typedText';
import type { Situation } from '@/services/users/impact';
import type { Question } from '@/types/access';
import { LEFT_OPEN, PARTY_LOOKS, partyOptions, serviceOptions } from './partyOptions';

type Part = keyof Question;

interface QuestionCardProps {
  question: Partial<Question>;
  onChange: (question: Partial<Question>) => void;
  situation: Situation;
  view: TailnetView;
}

const TITLES: Record<Part, string> = { from: t.access.from, to: t.access.to, service: t.access.port };

/** An address or port as it is written in full, else the first option that the text finds, else the text itself. */
function valueOfTyped(part: Part, typed: string, options: PickerOption[]): string {
  const service = part === 'service' && readService(typed);
  const exact = part === 'service' ? service && writeService(service) : typedAddress(typed);
  if (exact) return exact;
  const [match] = search(options, typed.replace(/@$/, ''), ({ label, detail }) =>
    foldText(`${label} ${detail}`),
  );
  return match?.value ?? typed;
}

export function QuestionCard({ question, onChange, situation, view }: QuestionCardProps): ReactElement {
  const { from, to, service } = question;
  const [picking, setPicking] = useState<{ part: Part; options: PickerOption[] } | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  const open = (part: Part): void => {
    const model = accessModelOf(situation);
    setPicking({
      part,
      options: part === 'service' ? serviceOptions(model) : partyOptions(part, model, view),
    });
  };
  const pick = (part: Part, value: string): void => {
    const picked = (part === 'service' ? readService(value) : readParty(value)) ?? undefined;
    const isUnderstood = picked !== undefined || value === LEFT_OPEN;
    setProblem(isUnderstood ? null : t.access[part === 'service' ? 'badService' : 'badAddress'](value));
    if (isUnderstood) onChange({ ...question, [part]: picked });
  };
  const partyRow = (end: 'from' | 'to', whenOpen: string): ReactElement => {
    const party = question[end];
    return (
      <Row
        {...(party ? PARTY_LOOKS[party.kind] : { icon: 'ellipsis-horizontal', tone: 'quiet' })}
        label={TITLES[end]}
        value={party ? t.access.leading(partyName(party, view.tailnet)) : whenOpen}
        onPress={() => open(end)}
      />
    );
  };

  return (
    <>
      <Section>
        {partyRow('from', t.access.anyone)}
        {partyRow('to', t.access.anything)}
        <Row
          icon="flash-outline"
          tone={service ? 'accent' : 'quiet'}
          label={TITLES.service}
          value={service ? serviceName(service) : t.access.anyPort}
          onPress={() => open('service')}
        />
        {(from ?? to) && to?.kind !== 'internet' && (
          <Button
            kind="link"
            icon="swap-vertical"
            label={t.access.swap}
            onPress={() => onChange({ service, from: to, to: from })}
          />
        )}
      </Section>
      {problem !== null && <ErrorLine>{problem}</ErrorLine>}
      {picking && (
        <PickerSheet
          title={TITLES[picking.part]}
          options={picking.options}
          fromTyped={(typed) => valueOfTyped(picking.part, typed, picking.options)}
          onPick={(value) => pick(picking.part, value)}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
