import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const chatRoutes: AppRoute[] = [
  { name: 'Chat', path: '/chat', roles: WHO_MAY.talk },
  { name: 'Thread', path: '/chat/:threadId', roles: WHO_MAY.talk },
];
