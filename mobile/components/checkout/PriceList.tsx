import type { Package } from '@mohar/domain/catalogue/contract';
import { governmentFeeNote } from '@mohar/domain/catalogue/wording';
import { formatRupees } from '@mohar/domain/india/money';
import type { ReactNode } from 'react';
import { AppText, ListRow, RowGroup } from '@/components/common';

/** Packages that are bought from a matter or an alert, listed so that no later price is a surprise. */
export function PriceList({ title, offers }: { title: string; offers: Package[] }): ReactNode {
  return (
    <RowGroup title={title}>
      {offers.map(({ id, name, priceInr, govFeeInr }) => (
        <ListRow
          key={id}
          title={name}
          hint={governmentFeeNote(govFeeInr)}
          trailing={
            <AppText variant="strong" color="link">
              {formatRupees(priceInr)}
            </AppText>
          }
        />
      ))}
    </RowGroup>
  );
}
