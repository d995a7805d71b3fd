import type { Session } from '@mohar/domain/accounts/fields';
import type { Role } from '@mohar/domain/accounts/roles';

const PEOPLE = {
  applicant: { id: '00000000-0000-4000-8000-000000000001', name: 'Asha Rao' },
  expert: { id: '00000000-0000-4000-8000-000000000002', name: 'Meera Iyer' },
  admin: { id: '00000000-0000-4000-8000-000000000003', name: 'Operations' },
  paralegal: { id: '00000000-0000-4000-8000-000000000004', name: 'Nisha Pillai' },
};

export function sessionOf(role: Role, details: Partial<Session['user']> = {}): Session {
  return {
    token: `${role}-token`,
    user: {
      ...PEOPLE[role],
      role,
      phone: '+919876543210',
      email: null,
      state: 'Maharashtra',
      businessName: null,
      hasPassword: false,
      termsToAccept: null,
      createdAt: '2026-04-01T04:30:00.000Z',
      deletionRequestedAt: null,
      ...details,
    },
  };
}
