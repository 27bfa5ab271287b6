import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { selectPracticeFactIds } from '../../domain/quizSelection';
import { createQuizItems } from '../../domain/quizSession';
import type { TopicId } from '../../domain/topics';
import { goBack } from '../../hooks/navigation';
import { readFact } from '../../store/actions/day';
import { useAppStore } from '../../store/StoreContext';
import { TopicRoute } from '../explore/TopicRoute';
import { QuizResults } from './QuizResults';
import { QuizRunner } from './QuizRunner';

interface PracticeQuizProps {
  readonly topicId: TopicId;
  /** The facts of the earlier rounds. */
  readonly askedFactIds: readonly string[];
  readonly onRestart: (roundFactIds: readonly string[]) => void;
}

function PracticeQuiz({ topicId, askedFactIds, onRestart }: PracticeQuizProps): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { random } = store.services;
  const [items] = useState(() =>
    createQuizItems(selectPracticeFactIds(store.getState(), topicId, random, askedFactIds), random),
  );
  return (
    <QuizRunner
      initialItems={items}
      wrongAnswerMessage={t('practice.wrong')}
      onAnswer={(item) => readFact(store, item.factId, 'practice')}
      renderResults={(questions) => (
        <QuizResults
          questions={questions}
          message={t('practice.resultsMessage')}
          listTitle={t('practice.resultsList')}
          getCaption={({ fact }) => t('quiz.choiceLabels.correct', { choice: fact.answer })}
        >
          <Button label={t('common.done')} onPress={goBack} />
          <Button
            variant="plain"
            label={t('practice.again')}
            onPress={() => onRestart(items.map((item) => item.factId))}
          />
        </QuizResults>
      )}
    />
  );
}

export function PracticeQuizScreen(): ReactNode {
  const [askedFactIds, setAskedFactIds] = useState<readonly string[]>([]);
  return (
    <TopicRoute reason="practice">
      {(topicId) => (
        <PracticeQuiz
          key={askedFactIds.length}
          askedFactIds={askedFactIds}
          topicId={topicId}
          onRestart={(roundFactIds) => setAskedFactIds([...askedFactIds, ...roundFactIds])}
        />
      )}
    </TopicRoute>
  );
}
