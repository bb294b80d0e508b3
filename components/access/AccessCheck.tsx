import { useState, type ReactElement } from 'react';
import { Loading } from '@/components/ui/Hero';
import { Choices } from '@/components/ui/Pill';
import { ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSituation } from '@/hooks/changes/useSituation';
import { usePolicyDraft, usePolicyText } from '@/hooks/policy/usePolicyDraft';
import { useRefresh } from '@/hooks/servers/useRefresh';
import type { TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { accessModelOf, withPolicyText } from '@/services/access/model/model';
import { answerTo } from '@/services/access/questions/answer';
import { isGone } from '@/services/access/questions/parties';
import type { Situation } from '@/services/users/impact';
import type { Question, Verdict } from '@/types/access';
import { AnswerView } from './AnswerView';
import { QuestionCard } from './QuestionCard';
import { ReachList } from './ReachList';

const VERSIONS = ['saved', 'draft'] as const;

interface AccessCheckProps {
  view: TailnetView;
  /** The part of the question that the screen opens with. */
  given: Partial<Question>;
}

/** A whole question gets a verdict with its reasons. One with a part left open gets a list. */
export function AccessCheck({ view, given }: AccessCheckProps): ReactElement {
  const { situation: saved } = useSituation(view);
  const { hasDraft, isEditable } = usePolicyDraft();
  const draftText = usePolicyText();
  const pull = useRefresh(true);
  const [asked, setAsked] = useState(given);
  const [wanted, setWanted] = useState<(typeof VERSIONS)[number]>('saved');
  if (!saved) return <Loading />;

  const draft = hasDraft && draftText !== saved.policy.text ? withPolicyText(saved, draftText) : null;
  const version = draft ? wanted : 'saved';
  const situation = (version === 'draft' && draft) || saved;
  const hasLostAnEnd = [asked.from, asked.to].some((party) => party && isGone(party, view.tailnet));
  const { from, to, service }: Partial<Question> = hasLostAnEnd ? {} : asked;
  const question = from && to && service && { from, to, service };
  const verdictUnder = (under: Situation): Verdict | undefined =>
    question && answerTo(question, accessModelOf(under)).verdict;
  const labelFor = (name: typeof version, under: Situation): string => {
    const verdict = verdictUnder(under);
    return t.access.under[name](verdict && t.access.verdicts[verdict]);
  };

  return (
    <ScrollBody pull={pull}>
      <QuestionCard question={asked} onChange={setAsked} situation={draft ?? saved} view={view} />
      {draft && (from ?? to) && (
        <Choices
          label={t.access.whichPolicy}
          options={VERSIONS}
          labels={{ saved: labelFor('saved', saved), draft: labelFor('draft', draft) }}
          chosen={version}
          onChoose={setWanted}
        />
      )}
      {question && (
        <AnswerView
          question={question}
          situation={situation}
          view={view}
          numbering={version}
          offersRule={
            isEditable && (situation === (draft ?? saved) || verdictUnder(draft ?? saved) !== 'allowed')
          }
        />
      )}
      {!question && (from ?? to) && <ReachList {...asked} situation={situation} numbering={version} />}
      {!from && !to && <Text tone="quiet">{hasLostAnEnd ? t.access.chooseAnother : t.access.start}</Text>}
    </ScrollBody>
  );
}
