import type { MatterDetail } from '@mohar/domain/overview/contract';
import { isFullyOrdered, nextToOrder } from '@mohar/domain/renewals/standing';
import { explainBuiltUpFees, explainNoRenewal, explainStanding } from '@mohar/domain/renewals/wording';
import { word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Notice } from '@/components/common';
import { RenewalPeriods } from './RenewalPeriods';
import { RenewalsUnderWay } from './RenewalsUnderWay';

/** Where a registration's renewal stands, as the contents of a card. */
export function RenewalStatus({ matter }: { matter: MatterDetail }): ReactNode {
  const { today, renewals } = matter;
  const standing = nextToOrder(matter, renewals.underWay, today);
  if (isFullyOrdered(standing, renewals.underWay)) return <RenewalsUnderWay matter={matter} />;
  if (!standing)
    return <AppText color="body">{word(explainNoRenewal(matter.right, matter.expiresOn))}</AppText>;
  const builtUp = explainBuiltUpFees(standing);
  return (
    <>
      <RenewalsUnderWay matter={matter} />
      <AppText color="body">{word(explainStanding(standing))}</AppText>
      {standing.period !== 'not_open' && <RenewalPeriods standing={standing} today={today} />}
      {builtUp && <Notice message={builtUp} />}
    </>
  );
}
