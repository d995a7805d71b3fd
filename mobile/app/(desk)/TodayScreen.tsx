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
  Notice,
  Pills,
  QueryState,
  Row,
  SectionHeading,
  useMay,
} from '@/components/desk/kit';
import { useAttention, useReply } from '@/components/desk/requests';
import { type DeskScreen, goTo } from '@/components/desk/sections';
import { setUpSteps } from '@/components/desk/setUpSteps';

type Tile = [kind: keyof Attention, label: string, icon: IconName, screen: DeskScreen, tab?: string];

const TILES: Tile[] = [
  ['unassigned', 'Unassigned matters', 'briefcase', 'assignments'],
  ['overdue', 'Overdue deadlines', 'alarm', 'assignments', 'overdue'],
  ['conflicts', 'Conflicts to decide', 'git-compare', 'conflicts'],
  ['transfers', 'Transfers to confirm', 'swap-horizontal', 'transfers'],
  ['held', 'Held charges', 'pause-circle', 'held'],
  ['refunds', 'Refunds owed', 'arrow-undo', 'refunds'],
  ['undelivered', 'Undelivered reminders', 'mail-unread', 'failures'],
  ['journals', 'Missing Journal issues', 'newspaper', 'imports'],
];

/** Shown only when there are some. */
const RARE_TILES: Tile[] = [
  ['unwatched', 'Unassigned watches', 'eye', 'assignments', 'unwatched'],
  ['misassigned', 'Work to reassign', 'shuffle', 'conflicts', 'misassigned'],
  ['failedJobs', 'Failed jobs', 'construct', 'failures', 'jobs'],
];

const PERIODS = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: 'A year' },
];

function hintOf(kind: keyof Attention, { count, amountInr, since }: Pile): string {
  if (kind === 'journals') return since ? `Latest: ${formatDay(since)}` : 'None is imported yet';
  if (count === 0) return 'Nothing waits';
  if (amountInr > 0) return `${formatRupees(amountInr)}${count < MOST_COUNTED ? '' : ' or more'}`;
  return since ? `Since ${formatDay(since)}` : 'Open the list';
}

function Tiles({ attention }: { attention: Attention }): ReactNode {
  return (
    <Grid minWidth={160} maxColumns={4}>
      {[...TILES, ...RARE_TILES.filter(([kind]) => attention[kind]?.count)].map(
        ([kind, label, icon, screen, show]) => {
          const pile = attention[kind];
          return (
            pile && (
              <FigureTile
                key={kind}
                label={label}
                icon={pile.count ? icon : 'checkmark'}
                tone={pile.count ? 'orange' : 'green'}
                value={pile.count === MOST_COUNTED ? `${MOST_COUNTED}+` : pile.count}
                hint={hintOf(kind, pile)}
                onPress={() => goTo(screen, { show })}
              />
            )
          );
        },
      )}
    </Grid>
  );
}

function SetUpNotice(): ReactNode {
  const { data } = useReply(deskApi.setUp);
  const left = data ? setUpSteps(data).filter(({ isDone, isOptional }) => !isDone && !isOptional) : [];
  return (
    left.length > 0 && (
      <Notice
        title={`${counted(left.length, 'step')} left to set up`}
        message={left.map(({ title }) => title).join(' · ')}
        action={{ label: 'Open the checklist', onPress: () => goTo('set-up') }}
      />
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
      <QueryState query={attention}>{(data) => <Tiles attention={data} />}</QueryState>
      {isAdmin && <SetUpNotice />}
      <Row justify="space-between" wrap>
        <SectionHeading title="Figures" />
        <Pills label="Period" options={PERIODS} value={days} onChange={setDays} wrap />
      </Row>
      <QueryState query={figures}>
        {({ revenue, loads, filing }) => (
          <>
            <Grid minWidth={420} gap="lg">
              <RevenueChart revenue={revenue} />
              {filing && <FilingChart {...filing} />}
            </Grid>
            {loads && <LoadChart loads={loads} />}
          </>
        )}
      </QueryState>
    </DeskPage>
  );
}
