import { WHO_MAY } from '@mohar/domain/access/permissions';
import type { AppRoute } from '../screens';

export const intakeRoutes: AppRoute[] = [{ name: 'Intake', path: '/intake/:draftId', roles: WHO_MAY.buy }];
