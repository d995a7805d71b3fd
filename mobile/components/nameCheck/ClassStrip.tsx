import { forgottenClasses } from '@mohar/domain/classes/forgotten-classes';
import { classLabel } from '@mohar/domain/classes/nice-classes';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { AppText, Button, Pills, Row, Sheet, Stack } from '@/components/common';
import { useClassAdvice } from '@/hooks/useClasses';
import { type ClassAnswers, ClassSuggestions, sortChoices, whyNoSuggestions } from './ClassSuggestions';
import { RoomFor } from './Finding';
import { ForgottenClasses } from './ForgottenClasses';

const LINES = 3;
const MOST_WORDS = 2;

/** Likely classes in one line, whose height does not change as they arrive. The rest of the advice is a tap away. */
export function ClassStrip(answers: ClassAnswers): ReactNode {
  const { niceClass, description, onChangeClass } = answers;
  const advice = useClassAdvice(description);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const options = sortChoices(advice, niceClass).shown.map(({ niceClass: value, matchedWords }) => ({
    value,
    label:
      matchedWords.length > 0
        ? say('classes.label', { niceClass: value, title: matchedWords.slice(0, MOST_WORDS).join(', ') })
        : classLabel(value),
  }));
  return (
    <Stack gap="xs">
      <Row gap="xxs">
        <Stack grow>
          {options.length > 0 ? (
            <Pills
              label={say('classes.suggestions')}
              options={options}
              value={niceClass}
              onChange={onChangeClass}
              wrap={false}
            />
          ) : (
            <AppText variant="small" color="muted" numberOfLines={LINES} aria-live="polite">
              {whyNoSuggestions(advice)}
            </AppText>
          )}
        </Stack>
        <RoomFor lines={LINES} />
      </Row>
      <Button
        label={say('classes.help')}
        icon="shapes-outline"
        variant="outlined"
        compact
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={say('classes.help')}
          onClose={close}
          footer={<Button label={say('classes.done')} onPress={close} />}
        >
          <ClassSuggestions advice={advice} {...answers} />
          {niceClass && <ForgottenClasses forgotten={forgottenClasses([niceClass], description)} />}
        </Sheet>
      )}
    </Stack>
  );
}
