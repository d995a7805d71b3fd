import { describeDates } from '@mohar/domain/docket/step-dates';
import { formatDay } from '@mohar/domain/india/dates';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Accordion, Button, IconButton, ListRow, Row } from '@/components/common';
import { useReopenDeadline } from '@/hooks/useDocket';
import type { DocketPartProps } from './tasks';

export function DocketHistory({ matter, onStart }: DocketPartProps): ReactNode {
  const reopen = useReopenDeadline();
  const { past, steps } = matter.docket;
  if (steps.length + past.length === 0) return null;
  return (
    <View>
      {steps.length > 0 && (
        <Accordion title={`Recorded steps (${steps.length})`}>
          {steps.map((recorded) => {
            const title = say(`steps.${recorded.step}`);
            return (
              <ListRow
                key={recorded.id}
                title={title}
                hint={recorded.isAssumed ? 'Date not confirmed' : word(describeDates(recorded))}
                trailing={
                  <Row gap="xxs">
                    {(recorded.movedTo ?? matter.status) === matter.status && (
                      <IconButton
                        icon="arrow-undo-outline"
                        label={`Take back ${title}`}
                        onPress={() => onStart({ to: 'take_back', recorded })}
                      />
                    )}
                    <IconButton
                      icon="create-outline"
                      label={`Correct ${title}`}
                      onPress={() => onStart({ to: 'correct', recorded })}
                    />
                  </Row>
                }
              />
            );
          })}
        </Accordion>
      )}
      {past.length > 0 && (
        <Accordion title={`Past deadlines (${past.length})`}>
          {past.map(({ id, title, dueOn, outcome, closedByHand }) => (
            <ListRow
              key={id}
              title={title}
              hint={`${formatDay(dueOn)} · ${outcome ?? 'The period has ended'}`}
              trailing={
                closedByHand && (
                  <Button
                    label="Reopen"
                    aria-label={`Reopen ${title}`}
                    variant="text"
                    onPress={() => reopen.mutateAsync({ params: { matterId: matter.id, deadlineId: id } })}
                  />
                )
              }
            />
          ))}
        </Accordion>
      )}
    </View>
  );
}
