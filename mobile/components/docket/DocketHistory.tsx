import { describeDates } from '@mohar/domain/docket/step-dates';
import { STEPS } from '@mohar/domain/docket/steps';
import { formatDay } from '@mohar/domain/india/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Accordion, Button, Divider, IconButton, ListRow, Row } from '@/components/common';
import { useReopenDeadline } from '@/hooks/useDocket';
import { useUser } from '@/hooks/useSession';
import type { DocketPartProps } from './tasks';

export function DocketHistory({ matter, onStart }: DocketPartProps): ReactNode {
  const isExpert = useUser().role === 'expert';
  const reopen = useReopenDeadline();
  const { past } = matter.docket;
  // The owner reads these on the timeline.
  const steps = isExpert ? matter.docket.steps : [];
  if (steps.length + past.length === 0) return null;
  return (
    <View>
      <Divider />
      {steps.length > 0 && (
        <Accordion title={`Recorded steps (${steps.length})`}>
          {steps.map((recorded) => {
            const { title } = STEPS[recorded.step];
            return (
              <ListRow
                key={recorded.id}
                title={title}
                hint={recorded.isAssumed ? 'Date not confirmed' : describeDates(recorded)}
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
                isExpert &&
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
