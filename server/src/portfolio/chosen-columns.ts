import type { ImportChoices } from '@mohar/domain/portfolio/contract';
import { headerKey, type TableColumn, type TableColumns } from '../tables/find-header';
import { PORTFOLIO_COLUMNS, type PortfolioColumn } from './columns';

/** A column that a person has named is read as that and nothing else. */
export function columnsAsChosen(chosen: ImportChoices['columns']): TableColumns<PortfolioColumn> {
  const taken = new Set(chosen?.map(({ header }) => headerKey(header)));
  const columns = Object.entries<TableColumn>(PORTFOLIO_COLUMNS).map(([key, { headers, optional }]) => {
    const own = (chosen ?? []).filter(
      ({ field }) => field === key || (field === 'applicationNo' && key === 'registrationNo'),
    );
    const usual = headers.filter((header) => !taken.has(headerKey(header)));
    const [first, last] = [
      own.filter(({ field }) => field === key),
      own.filter(({ field }) => field !== key),
    ];
    return [
      key,
      {
        optional,
        headers: [...first.map(({ header }) => header), ...usual, ...last.map(({ header }) => header)],
      },
    ];
  });
  return Object.fromEntries(columns);
}
