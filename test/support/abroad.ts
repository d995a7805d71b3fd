import type { FilingDetails } from '@mohar/domain/abroad/contract';

export const MADRID: FilingDetails = {
  route: 'madrid',
  countries: ['US', 'AE'],
  number: '1900001',
  status: 'registered',
  filedOn: '2026-03-02',
};
