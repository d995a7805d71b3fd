import type { ReactNode } from 'react';
import { describeAction, describeChange, describeSubject } from '@/components/desk/describeChange';
import { DeskPage } from '@/components/desk/DeskPage';
import { operationsApi } from '@/components/desk/kit';
import { Records } from '@/components/desk/Records';
import { dayAndTime } from '@/components/desk/words';

export function LogScreen(): ReactNode {
  return (
    <DeskPage subtitle="What admins and accounts staff have changed">
      <Records
        from={operationsApi.actions}
        columns={{
          Action: (entry) => [describeAction(entry), describeSubject(entry)],
          By: ({ adminName }) => adminName,
          When: ({ at }) => dayAndTime(at),
          Change: (entry) => describeChange(entry).join('\n') || null,
        }}
        empty={['Nothing has been changed yet', 'Every change made at this desk is listed here.']}
      />
    </DeskPage>
  );
}
