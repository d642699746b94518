import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { useArrivalQuestions } from '@/hooks/useTracking';

import { ArrivalQuestionCard } from './ArrivalQuestionCard';

export function ArrivalQuestions({ load }: { load: Load }): ReactElement[] {
  return useArrivalQuestions(load.id).map((question) => (
    <ArrivalQuestionCard key={question.stopKind} load={load} question={question} />
  ));
}
