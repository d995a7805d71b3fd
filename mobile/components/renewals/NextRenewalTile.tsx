import { formatDay } from '@mohar/domain/india/dates';
import type { HomeOverview } from '@mohar/domain/overview/contract';
import { isFullyOrdered, nextToOrder } from '@mohar/domain/renewals/standing';
import { periodLabel } from '@mohar/domain/renewals/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { FigureTile } from '@/components/common';
import type { Tone } from '@/constants/colors';
import { navigate } from '@/lib/navigation/navigate';
import { toneOf } from '@/lib/renewals/looks';

function figureOf({ next }: HomeOverview['renewals']): { value: string; hint: string; tone: Tone } {
  if (!next) return { value: say('renewals.next.none'), hint: say('renewals.next.none.hint'), tone: 'green' };
  const { title, underWay, today } = next;
  const standing = nextToOrder(next, underWay, today);
  if (!standing || isFullyOrdered(standing, underWay))
    return { value: say('renewals.next.underWay'), hint: title, tone: 'violet' };
  return {
    value: formatDay(standing.dueOn),
    hint: standing.period === 'not_open' ? title : `${periodLabel(standing, today)} · ${title}`,
    tone: toneOf(standing, today),
  };
}

export function NextRenewalTile({ home }: { home: HomeOverview }): ReactNode {
  return (
    <FigureTile
      icon="refresh"
      label={say('renewals.next')}
      {...figureOf(home.renewals)}
      onPress={() => navigate('Renewals')}
    />
  );
}
