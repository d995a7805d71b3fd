import { deskApi } from '@mohar/domain/operations/desk-contract';
import type { ReactNode } from 'react';
import { DeskPage } from '@/components/desk/DeskPage';
import { Button, ListRow, QueryState, Row, RowGroup, StatusChip } from '@/components/desk/kit';
import { useReply } from '@/components/desk/requests';
import { setUpSteps } from '@/components/desk/setUpSteps';

const LOOKS = {
  done: { label: 'Done', tone: 'green', icon: 'checkmark' },
  optional: { label: 'Optional', tone: 'grey', icon: 'remove' },
  due: { label: 'To do', tone: 'orange', icon: 'alert' },
} as const;

export function SetUpScreen(): ReactNode {
  const setUp = useReply(deskApi.setUp);
  return (
    <DeskPage subtitle="What to have in place before the first client">
      <QueryState query={setUp}>
        {(data) => (
          <RowGroup>
            {setUpSteps(data).map(({ title, hint, isDone, isOptional, action }) => {
              const { label, ...look } = isDone ? LOOKS.done : LOOKS[isOptional ? 'optional' : 'due'];
              const trailing = (
                <Row>
                  {action && <Button {...action} variant="outlined" compact />}
                  <StatusChip label={label} tone={look.tone} />
                </Row>
              );
              return <ListRow key={title} title={title} hint={hint} {...look} trailing={trailing} />;
            })}
          </RowGroup>
        )}
      </QueryState>
    </DeskPage>
  );
}
