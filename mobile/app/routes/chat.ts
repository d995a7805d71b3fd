import { APPLICANT_OR_EXPERT } from '@mohar/domain/accounts/roles';
import type { AppRoute } from '@/lib/navigation/screens';

export const chatRoutes: AppRoute[] = [
  { name: 'Chat', path: '/chat', title: 'Chat', roles: APPLICANT_OR_EXPERT },
  { name: 'Thread', path: '/chat/:threadId', title: 'Chat', roles: APPLICANT_OR_EXPERT },
];
