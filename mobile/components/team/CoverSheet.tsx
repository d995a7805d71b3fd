import { teamApi } from '@mohar/domain/teams/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Button, QueryState } from '@/components/common';
import { DateField, FormSheet, SelectField } from '@/components/form';
import { useAddCover, useColleagues } from '@/hooks/useTeam';

export function CoverSheet({ onClose }: { onClose: () => void }): ReactNode {
  const colleagues = useColleagues();
  const add = useAddCover();
  const options = colleagues.items.map(({ id, name, role }) => ({
    value: id,
    label: name,
    hint: say(`people.role.${role}`),
  }));
  return (
    <FormSheet
      title={say('teams.cover.arrange')}
      message={say('teams.cover.explained')}
      submitLabel={say('teams.cover.save')}
      schema={teamApi.addCover.body}
      onSubmit={(body) => add.mutateAsync({ body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <QueryState query={colleagues}>
            {() => (
              <SelectField form={form} name="personId" label={say('teams.cover.who')} options={options} />
            )}
          </QueryState>
          {colleagues.hasMore && (
            <Button
              label={say('teams.cover.moreColleagues')}
              variant="text"
              loading={colleagues.isLoadingMore}
              onPress={colleagues.loadMore}
            />
          )}
          <DateField form={form} name="startsOn" label={say('teams.firstDay')} />
          <DateField form={form} name="endsOn" label={say('teams.lastDay')} />
        </>
      )}
    </FormSheet>
  );
}
