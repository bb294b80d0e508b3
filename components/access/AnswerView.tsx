import { useMemo, type ReactElement } from 'react';
import { type TailnetView } from '@/hooks/servers/useServer';
import { useAfterPaint } from '@/hooks/ui/useAfterPaint';
import { accessModelOf } from '@/services/access/model/model';
import { answerTo } from '@/services/access/questions/answer';
import { obstaclesTo } from '@/services/access/questions/obstacles';
import { summarise } from '@/services/access/words/reasons';
import type { Situation } from '@/services/users/impact';
import type { Question } from '@/types/access';
import { Reasons } from './Reasons';
import { VerdictCard } from './VerdictCard';

interface AnswerViewProps {
  question: Question;
  situation: Situation;
  view: TailnetView;
  numbering: 'saved' | 'draft';
  offersRule: boolean;
}

export function AnswerView({
  question,
  situation,
  view: { now, isStale },
  numbering,
  offersRule,
}: AnswerViewProps): ReactElement {
  const found = useMemo(() => {
    const { tailnet, policy } = situation;
    const model = accessModelOf(situation);
    const inquiry = { question, answer: answerTo(question, model), model, tailnet };
    return {
      inquiry,
      obstacles: obstaclesTo(inquiry, { now, isStale }),
      policyText: policy.text,
      numbering,
      offersRule,
    };
  }, [question, situation, now, isStale, numbering, offersRule]);
  const explained = useAfterPaint(found);
  const { inquiry, obstacles } = found;
  const { verdict } = inquiry.answer;
  const isHindered = verdict === 'allowed' && obstacles.some(({ isTotal }) => isTotal);
  return (
    <>
      <VerdictCard verdict={isHindered ? 'hindered' : verdict} summary={summarise(inquiry)} />
      {explained && <Reasons {...explained} />}
    </>
  );
}
