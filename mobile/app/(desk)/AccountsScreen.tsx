import type { User } from '@mohar/domain/accounts/fields';
import { formatInstant } from '@mohar/domain/india/dates';
import type { ReactNode } from 'react';
import { DeskPage } from '@/components/desk/DeskPage';
import { operationsApi } from '@/components/desk/kit';
import { askFor } from '@/components/desk/RecordForm';
import { Records } from '@/components/desk/Records';
import { goTo } from '@/components/desk/sections';
import { contactOf, dayAndTime, inWords } from '@/components/desk/words';

function replaceNumber({ id, name }: User): void {
  askFor(operationsApi.replaceNumber, {
    params: { userId: id },
    title: `Replace ${name}’s number`,
    message:
      'First check who is asking: whoever holds the new number gets this account. It is signed out everywhere, and the old number is told.',
    fields: { phone: 'New mobile number' },
    submitLabel: 'Replace',
    destructive: true,
    done: 'The number is replaced',
  });
}

export function AccountsScreen(): ReactNode {
  return (
    <DeskPage subtitle="Find a client or colleague, and replace a lost number">
      <Records
        from={operationsApi.findUsers}
        searchBy="Name, number or e-mail"
        columns={{
          Name: ({ name, businessName }) => [name, businessName],
          Contact: contactOf,
          Role: ({ role, deletionRequestedAt }) => [
            inWords(role),
            deletionRequestedAt && `Asked for deletion on ${formatInstant(deletionRequestedAt, 'D MMM')}`,
          ],
          Joined: ({ createdAt }) => dayAndTime(createdAt)[0],
        }}
        actions={(user) => [
          user.role === 'applicant' && {
            label: 'Find their matters',
            onPress: () => goTo('assignments', { show: 'all', search: user.name }),
          },
          user.role === 'applicant' && {
            label: 'Find their orders',
            onPress: () => goTo('orders', { search: user.name }),
          },
          { label: 'Replace a lost number', onPress: () => replaceNumber(user) },
        ]}
        isSettled={() => true}
        empty={['Nobody yet', 'People appear here once they sign up.']}
      />
    </DeskPage>
  );
}
