import { deskApi } from '@mohar/domain/operations/desk-contract';
import type { ReactNode } from 'react';
import { DeskPage } from '@/components/desk/DeskPage';
import { Button, ListRow, QueryState, Row, RowGroup, Stack, useResponsive } from '@/components/desk/kit';
import { useReply } from '@/components/desk/requests';
import { setUpSteps, type Standing, type Step } from '@/components/desk/setUpSteps';
import { space } from '@/constants/layout';

const GROUPS = {
  due: { heading: 'To do', tone: 'orange', icon: 'alert' },
  optional: { heading: 'If you wish', tone: 'grey', icon: 'remove' },
  done: { heading: 'Done', tone: 'green', icon: 'checkmark' },
} as const;

function Group({ standing, steps }: { standing: Standing; steps: Step[] }): ReactNode {
  const { isWide } = useResponsive();
  const { heading, ...look } = GROUPS[standing];
  const rows = steps
    .filter((step) => step.standing === standing)
    .map(({ title, hint, action }, at) => {
      const variant = standing !== 'due' ? 'text' : at === 0 ? 'primary' : 'outlined';
      const button = action && <Button {...action} variant={variant} compact />;
      return (
        <Stack key={title} gap="xxs">
          <ListRow title={title} hint={hint} {...look} trailing={isWide && button} />
          {!isWide && button && (
            <Row justify="flex-end" style={{ paddingBottom: space.md }}>
              {button}
            </Row>
          )}
        </Stack>
      );
    });
  return rows.length > 0 && <RowGroup title={heading}>{rows}</RowGroup>;
}

export function SetUpScreen(): ReactNode {
  const setUp = useReply(deskApi.setUp);
  return (
    <DeskPage subtitle="What to have in place before the first client">
      <QueryState query={setUp}>
        {(data) =>
          (Object.keys(GROUPS) as Standing[]).map((standing) => (
            <Group key={standing} standing={standing} steps={setUpSteps(data)} />
          ))
        }
      </QueryState>
    </DeskPage>
  );
}
