import { adviseOn, countFilings } from '@mohar/domain/guide/advice';
import {
  type Answer,
  isAnswered,
  questionsFor,
  tidyAnswers,
  toggleAnswer,
} from '@mohar/domain/guide/questions';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Notice, Screen, Stack } from '@/components/common';
import { AdviceCards } from '@/components/guide/AdviceCards';
import { AnswerCards } from '@/components/guide/AnswerCards';
import { useBackButton } from '@/hooks/useBackButton';
import type { ScreenProps } from '@/lib/navigation/screens';

function Heading({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <Stack gap="xxs">
      <AppText variant="title" heading>
        {title}
      </AppText>
      <AppText variant="small" color="muted">
        {hint}
      </AppText>
    </Stack>
  );
}

function Result({ answers, onChange }: { answers: Answer[]; onChange: () => void }): ReactNode {
  const advice = adviseOn(answers);
  const count = countFilings(advice);
  return (
    <Screen
      title={say('guide.title')}
      subtitle={say('guide.result')}
      narrow
      overlap={
        <Heading title={say('guide.summary', { count })} hint={say('guide.summary.note', { count })} />
      }
    >
      <AdviceCards advice={advice} />
      {answers.includes('exporting') && (
        <Notice
          tone="violet"
          icon="earth-outline"
          title={say('guide.abroad')}
          message={say('guide.abroad.why')}
        />
      )}
      <AppText variant="caption" center>
        {say('guide.caution')}
      </AppText>
      <Button label={say('guide.change')} variant="text" onPress={onChange} />
    </Screen>
  );
}

/** The answers live in the link, so they survive a reload and can be sent to a partner. */
export default function GuideScreen({ route: { params }, navigation }: ScreenProps<'Guide'>): ReactNode {
  const answers = tidyAnswers(String(params?.answers ?? '').split('.'));
  const questions = questionsFor(answers);
  const place = questions.findIndex(
    (each) => each.name === (params?.at ?? 'made') || !isAnswered(each, answers),
  );
  const question = questions[place];
  const previous = question ? questions[place - 1] : questions.at(-1);
  const goTo = (at: string = 'result'): void => navigation.setParams({ at });
  const stepBack = previous && (() => goTo(previous.name));
  useBackButton(Boolean(stepBack), () => stepBack?.());

  if (!question) return <Result answers={answers} onChange={() => goTo('made')} />;
  const next = questions[place + 1];
  return (
    <Screen
      key={question.name}
      title={say('guide.title')}
      subtitle={say('guide.hint')}
      narrow
      step={{ current: place + 1, total: questions.length }}
      onBack={stepBack}
      overlap={
        <Heading
          title={say(`guide.question.${question.name}`)}
          hint={say(`guide.question.${question.name}.hint`)}
        />
      }
      footer={
        <Button
          label={say(next ? 'guide.next' : 'guide.finish')}
          disabled={!isAnswered(question, answers)}
          onPress={() => goTo(next?.name)}
        />
      }
    >
      <AnswerCards
        question={question}
        given={answers}
        onToggle={(answer) =>
          navigation.setParams({
            answers: toggleAnswer(question, answer, answers).join('.'),
            at: question.name,
          })
        }
      />
    </Screen>
  );
}
