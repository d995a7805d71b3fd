import { nameFiling } from '@mohar/domain/abroad/foreign-filing';
import type { Brand } from '@mohar/domain/brands/contract';
import { nameAmong } from '@mohar/domain/brands/wording';
import { isRegistered, isWithOffice } from '@mohar/domain/matters/status';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';
import { ThreatNotice } from './FilingStanding';

export function BrandAbroad({ brand: { marks, foreignFilings } }: { brand: Brand }): ReactNode {
  // A registered mark is the safest for a Madrid filing to rest on.
  const base =
    marks.find(({ status }) => isRegistered(status)) ?? marks.find(({ status }) => isWithOffice(status));
  if (!base && foreignFilings.length === 0) return null;
  return (
    <>
      <RowGroup title={say('abroad.title')}>
        {marks.flatMap((mark) =>
          foreignFilings
            .filter(({ matterId }) => matterId === mark.id)
            .map((filing) => (
              <ListRow
                key={filing.id}
                icon={filing.threat ? 'warning-outline' : 'earth-outline'}
                tone={filing.threat ? 'amber' : 'violet'}
                title={word(nameFiling(filing))}
                hint={say('abroad.brand.filing', {
                  status: say(`abroad.status.${filing.status}`),
                  mark: nameAmong(mark, marks),
                })}
                onPress={() => navigate('Abroad', { matterId: mark.id })}
              />
            )),
        )}
        {base && foreignFilings.length === 0 && (
          <ListRow
            icon="earth-outline"
            tone="grey"
            title={say('abroad.protect')}
            hint={say('abroad.brand.hint')}
            onPress={() => navigate('Abroad', { matterId: base.id })}
          />
        )}
      </RowGroup>
      {foreignFilings.map((filing) => (
        <ThreatNotice key={filing.id} filing={filing} />
      ))}
    </>
  );
}
