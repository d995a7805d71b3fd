import { addDays, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { type Attention, deskApi, MOST_COUNTED, type Pile } from '@mohar/domain/operations/desk-contract';
import { type ReactNode, useState } from 'react';
import { FilingChart, LoadChart, RevenueChart } from '@/components/desk/Charts';
import { DeskPage } from '@/components/desk/DeskPage';
import {
  counted,
  FigureTile,
  formatRupees,
  Grid,
  type IconName,
  ListRow,
  Notice,
  Pills,
  QueryState,
  Row,
  RowGroup,
  SectionHeading,
  useMay,
} from '@/components/desk/kit';
import { useAttention, useReply } from '@/components/desk/requests';
import { type DeskScreen, goTo, SECTIONS } from '@/components/desk/sections';
import { setUpSteps } from '@/components/desk/setUpSteps';

type Tile = [kind: keyof Attention, label: string, icon: IconName, screen: DeskScreen, tab?: string];

const TILES: Tile[] = [
  ['unassigned', 'Unassigned matters', 'briefcase', 'assignments', 'unassigned'],
  ['overdue', 'Overdue deadlines', 'alarm', 'assignments', 'overdue'],
  ['conflicts', 'Conflicts to decide', 'git-compare', 'conflicts'],
  ['transfers', 'Transfers to confirm', 'swap-horizontal', 'transfers'],
  ['held', 'Held charges', 'pause-circle', 'held'],
  ['refunds', 'Refunds owed', 'arrow-undo', 'refunds'],
  ['undelivered', 'Undelivered reminders', 'mail-unread', 'failures'],
  ['journals', 'Missing Journal issues', 'newspaper', 'imports'],
  ['unwatched', 'Unassigned watches', 'eye', 'assignments', 'unwatched'],
  ['misassigned', 'Work to reassign', 'shuffle', 'conflicts', 'misassigned'],
  ['failedJobs', 'Failed jobs', 'construct', 'failures', 'jobs'],
];

const PERIODS = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: 'A year' },
];

function hintOf(kind: keyof Attention, { count, amountInr, since }: Pile): string | undefined {
  if (kind === 'journals') return since ? `Your latest is of ${formatDay(since)}` : 'None is imported yet';
  if (amountInr > 0) return `Worth ${formatRupees(amountInr)}${count < MOST_COUNTED ? '' : ' or more'}`;
  return since ? `Since ${formatDay(since)}` : undefined;
}

function Tiles({ attention }: { attention: Attention }): ReactNode {
  const tiles = TILES.flatMap(([kind, label, icon, screen, show]) => {
    const pile = attention[kind];
    if (!pile?.count) return [];
    return (
      <FigureTile
        key={kind}
        label={label}
        icon={icon}
        tone={SECTIONS.find((section) => section.screen === screen)?.tone}
        value={pile.count === MOST_COUNTED ? `${MOST_COUNTED}+` : pile.count}
        hint={hintOf(kind, pile)}
        onPress={() => goTo(screen, { show })}
      />
    );
  });
  if (tiles.length === 0) return <Notice tone="green" title="Nothing is waiting for you" />;
  return (
    <Grid minWidth={150} maxColumns={4}>
      {tiles}
    </Grid>
  );
}

function SetUpNotice(): ReactNode {
  const { data } = useReply(deskApi.setUp);
  const left = data ? setUpSteps(data).filter(({ standing }) => standing === 'due') : [];
  return (
    left.length > 0 && (
      <RowGroup>
        <ListRow
          icon="checkmark-done-circle"
          tone="orange"
          title={`${counted(left.length, 'step')} left to set up`}
          hint={left[0]?.title}
          onPress={() => goTo('set-up')}
        />
      </RowGroup>
    )
  );
}

export function TodayScreen(): ReactNode {
  const isAdmin = useMay('operate');
  const [today] = useState(() => dayInIndia(new Date()));
  const [days, setDays] = useState(90);
  const attention = useAttention();
  const figures = useReply(deskApi.figures, { query: { from: addDays(today, 1 - days) } });
  return (
    <DeskPage subtitle="What needs attention, and how the firm is doing">
      {isAdmin && <SetUpNotice />}
      <QueryState query={attention}>{(data) => <Tiles attention={data} />}</QueryState>
      <Row justify="space-between" wrap>
        <SectionHeading title="Figures" />
        <Pills label="Period" options={PERIODS} value={days} onChange={setDays} wrap />
      </Row>
      <QueryState query={figures}>
        {({ revenue, loads, filing }) => (
          <>
            <Grid minWidth={420} gap="lg">
              <RevenueChart revenue={revenue} />
              {filing && filing.medianHours !== null && (
                <FilingChart bands={filing.bands} medianHours={filing.medianHours} />
              )}
            </Grid>
            {loads && loads.length > 0 && <LoadChart loads={loads} />}
          </>
        )}
      </QueryState>
    </DeskPage>
  );
}
