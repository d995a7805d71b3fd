import type { Answer, Question } from '@mohar/domain/guide/questions';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ChoiceCard, Grid, type IconName, Stack } from '@/components/common';
import type { Tone } from '@/constants/colors';

const LOOKS: Record<Answer, { icon: IconName; tone: Tone }> = {
  name: { icon: 'text-outline', tone: 'orange' },
  logo: { icon: 'color-palette-outline', tone: 'orange' },
  shape: { icon: 'cube-outline', tone: 'green' },
  work: { icon: 'musical-notes-outline', tone: 'violet' },
  software: { icon: 'code-slash-outline', tone: 'violet' },
  invention: { icon: 'bulb-outline', tone: 'blue' },
  recipe: { icon: 'flask-outline', tone: 'amber' },
  idea: { icon: 'rocket-outline', tone: 'pink' },
  own_name: { icon: 'sparkles-outline', tone: 'green' },
  plain_name: { icon: 'pricetag-outline', tone: 'amber' },
  unsure_name: { icon: 'help-circle-outline', tone: 'blue' },
  unseen_shape: { icon: 'lock-closed-outline', tone: 'green' },
  seen_shape: { icon: 'storefront-outline', tone: 'amber' },
  working_shape: { icon: 'cog-outline', tone: 'blue' },
  secret: { icon: 'lock-closed-outline', tone: 'green' },
  lately_shown: { icon: 'megaphone-outline', tone: 'amber' },
  long_public: { icon: 'time-outline', tone: 'blue' },
  copied: { icon: 'copy-outline', tone: 'red' },
  exporting: { icon: 'earth-outline', tone: 'violet' },
};

interface Props {
  question: Question;
  given: Answer[];
  onToggle: (answer: Answer) => void;
}

export function AnswerCards({ question: { name, takes, answers }, given, onToggle }: Props): ReactNode {
  return (
    <Stack role={takes === 'one' ? 'radiogroup' : 'group'} aria-label={say(`guide.question.${name}`)}>
      <Grid minWidth={300} maxColumns={takes === 'one' ? 1 : 2}>
        {answers.map((answer) => (
          <ChoiceCard
            key={answer}
            {...LOOKS[answer]}
            title={say(`guide.answer.${answer}`)}
            description={say(`guide.answer.${answer}.hint`)}
            oneOfSeveral={takes !== 'one'}
            selected={given.includes(answer)}
            onPress={() => onToggle(answer)}
          />
        ))}
      </Grid>
    </Stack>
  );
}
