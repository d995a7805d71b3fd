import type { AppRoute } from '@/lib/navigation/screens';

export const portfolioRoutes: AppRoute[] = [
  { name: 'ImportPortfolio', path: '/renewals/import', title: 'Import a portfolio', roles: ['applicant'] },
];
