import { APPLICANT_OR_EXPERT } from '@mohar/domain/accounts/roles';
import type { AppRoute } from '@/lib/navigation/screens';

const roles = APPLICANT_OR_EXPERT;

export const shellRoutes: AppRoute[] = [
  { name: 'More', path: '/more', title: 'More', roles },
  { name: 'Notifications', path: '/notifications', title: 'Notifications', roles },
  { name: 'NotificationSettings', path: '/more/notifications', title: 'Notification settings', roles },
  { name: 'NotFound', path: '*', title: 'Page not found', roles },
];
