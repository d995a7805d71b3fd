import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const homeRoutes: AppRoute[] = [{ name: 'Home', path: '/', roles: WHO_MAY.instruct }];
