import type { Questionnaire } from '@steadwell/domain/content';
import { type Answers, SCORES_ARE_A_GUIDE, submitAnswers } from '@steadwell/domain/health';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Banner, Button, Column, ProgressBar, Row, Screen, Text } from '@/components';
import { describeError } from '@/core/errors';
import { goBack } from '@/core/navigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDraftKeeping } from '@/hooks/useDraft';
import { writeContext } from '@/state/plan';
import { type Change, loadRecords, saveChanges } from '@/state/records';

import { QuestionPage } from './QuestionPage';

async function saveAnswers(questionnaire: Questionnaire, answers: Answers): Promise<void> {
  const earlier = await loadRecords('recommendations');
  const { response, recommendations, replacedIds } = submitAnswers(
    questionnaire,
    answers,
    earlier,
    writeContext(),
  );
  await saveChanges([
    { kind: 'questionnaire-responses', save: response },
    ...recommendations.map((save): Change => ({ kind: 'recommendations', save })),
    ...replacedIds.map((remove): Change => ({ kind: 'recommendations', remove })),
  ]);
}

export const DRAFT_NAME = 'questionnaire';

/** A questionnaire, and how far someone has come in it. */
export interface Progress {
  readonly questionnaire: Questionnaire;
  readonly page?: number;
  readonly answers?: readonly (readonly [string, readonly number[]])[];
}

export function QuestionnaireRun({ questionnaire, ...start }: Progress): ReactElement | null {
  const [page, setPage] = useState(start.page ?? 0);
  const [answers, setAnswers] = useState<Answers>(new Map(start.answers));
  useDraftKeeping(DRAFT_NAME, (): Progress | undefined =>
    answers.size > 0 ? { questionnaire, page, answers: [...answers] } : undefined,
  );
  const leave = useDiscardGuard(answers.size > 0);
  const submission = useMutation({
    mutationFn: () => saveAnswers(questionnaire, answers),
    onSuccess: () => leave(() => goBack('/dashboard')),
  });

  const { title, questions } = questionnaire;
  const question = questions[page];
  if (!question) return null;
  const chosen = answers.get(question.id) ?? [];
  const isLast = page === questions.length - 1;
  const place = `Question ${page + 1} of ${questions.length}`;

  return (
    <Screen
      // Each question starts scrolled to the top.
      key={page}
      kind="editor"
      title={title}
      hideTitle
      backTo="/dashboard"
      footer={
        <>
          {submission.isError && <Banner tone="error" message={describeError(submission.error)} />}
          <Row gap="md">
            {page > 0 && (
              <Column grow>
                <Button label="Previous" variant="tinted" onPress={() => setPage(page - 1)} />
              </Column>
            )}
            <Column grow>
              <Button
                label={isLast ? 'Submit' : 'Next'}
                disabled={chosen.length === 0 && question.kind !== 'multi'}
                busy={submission.isPending}
                onPress={() => (isLast ? submission.mutate() : setPage(page + 1))}
              />
            </Column>
          </Row>
        </>
      }
    >
      <Column gap="sm">
        <Text variant="overline" role="heading">
          {title}
        </Text>
        <ProgressBar value={(page + 1) / questions.length} label="Progress" />
        <Text variant="caption">{place}</Text>
      </Column>
      <QuestionPage
        question={question}
        chosen={chosen}
        onChange={(next) => setAnswers(new Map(answers).set(question.id, next))}
      />
      {(page === 0 || isLast) && <Text variant="caption">{SCORES_ARE_A_GUIDE}</Text>}
    </Screen>
  );
}
