import type { AppRoute } from '@/lib/navigation/screens';

export const intakeRoutes: AppRoute[] = [
  { name: 'Intake', path: '/intake/:draftId', title: 'Details', roles: ['applicant'] },
];
