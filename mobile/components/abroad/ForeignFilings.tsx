import type { ForeignFiling } from '@mohar/domain/abroad/contract';
import { listCountries } from '@mohar/domain/abroad/countries';
import { dependsUntil, nameFiling, routesFor } from '@mohar/domain/abroad/foreign-filing';
import { takesForeignFilings } from '@mohar/domain/abroad/standing';
import { type Day, formatDay } from '@mohar/domain/india/dates';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say, word } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import {
  AppText,
  Button,
  Card,
  confirm,
  Divider,
  Facts,
  ListRow,
  Row,
  RowGroup,
  SectionHeading,
  SplitRow,
  Stack,
} from '@/components/common';
import { useRemoveForeignFiling } from '@/hooks/useAbroad';
import { FilingChip, ThreatNotice } from './FilingStanding';
import { ForeignFilingSheet } from './ForeignFilingSheet';

function FilingCard({
  filing,
  today,
  onCorrect,
}: {
  filing: ForeignFiling;
  today: Day;
  onCorrect: () => void;
}): ReactNode {
  const remove = useRemoveForeignFiling();
  const { id, matterId, route, status, countries, filedOn, renewsOn, threat } = filing;
  const name = word(nameFiling(filing));
  const lastDay = dependsUntil(filing);

  async function askToRemove(): Promise<void> {
    const isSure = await confirm({
      title: say('abroad.filing.remove.title', { filing: name }),
      message: say('abroad.filing.remove.message'),
      confirmLabel: say('abroad.filing.remove.confirm'),
    });
    if (isSure) await remove.mutateAsync({ params: { matterId, foreignFilingId: id } });
  }

  return (
    <Card>
      <SplitRow end={<FilingChip filing={filing} />}>
        <AppText variant="subheading" grow>
          {name}
        </AppText>
      </SplitRow>
      <ThreatNotice filing={filing} />
      <Facts
        facts={[
          {
            label: say('abroad.countries'),
            value: route !== 'national' && word(listCountries(countries)),
            wide: true,
          },
          { label: say('abroad.filedOn', { route }), value: formatDay(filedOn) },
          {
            label: say(route === 'pct' ? 'abroad.entersBy' : 'abroad.renewsOn'),
            value: status !== 'ended' && (renewsOn ? formatDay(renewsOn) : say('abroad.renewsOn.unknown')),
          },
        ]}
      />
      {lastDay && !threat ? (
        <AppText variant="caption">
          {lastDay < today ? say('abroad.independent') : say('abroad.depends', { lastDay })}
        </AppText>
      ) : null}
      <Divider />
      <Row gap="sm" wrap>
        <Button
          label={say('abroad.filing.correct')}
          icon="create-outline"
          variant="outlined"
          compact
          onPress={onCorrect}
        />
        <Button label={say('common.remove')} variant="text" onPress={askToRemove} />
      </Row>
    </Card>
  );
}

export function ForeignFilings({ matter }: { matter: MatterDetail }): ReactNode {
  const [editing, setEditing] = useState<{ filing?: ForeignFiling } | null>(null);
  const { filings } = matter.abroad;
  return (
    <>
      {filings.length > 0 && (
        <Stack>
          <SectionHeading title={say('abroad.filings')} />
          {filings.map((filing) => (
            <FilingCard
              key={filing.id}
              filing={filing}
              today={matter.today}
              onCorrect={() => setEditing({ filing })}
            />
          ))}
          <AppText variant="caption">{say('abroad.filings.asEntered')}</AppText>
        </Stack>
      )}
      {takesForeignFilings(matter) && (
        <RowGroup>
          <ListRow
            icon="add-circle-outline"
            tone="green"
            title={say('abroad.filing.add')}
            hint={say('abroad.filing.add.hint')}
            onPress={() => setEditing({})}
          />
        </RowGroup>
      )}
      {editing && (
        <ForeignFilingSheet
          matterId={matter.id}
          routes={routesFor(matter.right)}
          today={matter.today}
          {...editing}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
