import { awaitsFiling } from '@mohar/domain/matters/status';
import { symbolNotice } from '@mohar/domain/matters/symbols';
import type { Story } from '@mohar/domain/overview/story';
import type { ReactNode } from 'react';
import { MatterBrand } from '@/components/brands/MatterBrand';
import { NextCall } from '@/components/calls/NextCall';
import { Columns, HelpBanner, Notice } from '@/components/common';
import { MatterCopy } from '@/components/copies/MatterCopy';
import { MatterDeadlines } from '@/components/docket/MatterDeadlines';
import type { DocketPartProps } from '@/components/docket/tasks';
import { MatterDrafts } from '@/components/drafting/MatterDrafts';
import { ReadALetter } from '@/components/inbox/ReadALetter';
import { MatterNameCheck } from '@/components/nameCheck/MatterNameCheck';
import { MatterPaperwork } from '@/components/paperwork/MatterPaperwork';
import { awaitsRenewal, MatterRenewal } from '@/components/renewals/MatterRenewal';
import { MatterDocuments } from '@/components/requests/MatterDocuments';
import { MatterOpposition } from '@/components/watch/MatterOpposition';
import { useResponsive } from '@/hooks/useResponsive';
import { ExpertContact } from './Contacts';
import { MatterLinks } from './MatterLinks';
import { MatterOrders } from './MatterOrders';
import { MatterParticulars } from './MatterParticulars';
import { MatterTimeline } from './MatterTimeline';
import { OwnerActions } from './OwnerActions';
import { WhereItStands } from './WhereItStands';

/** What needs the owner comes first, then whom to ask, then the record. */
export function OwnerSections(told: DocketPartProps & { story: Story }): ReactNode {
  const { matter, story } = told;
  const { isDesktop } = useResponsive();
  const symbol = symbolNotice(matter, matter.today);
  const isRenewable = awaitsRenewal(matter);
  // The symbol is the news only until something else happens.
  const isSymbolNews = story.stage === 'filed' || (story.stage === 'registered' && !isRenewable);
  const isUnfiled = awaitsFiling(matter.status);
  const expert = (
    <>
      <NextCall call={matter.nextCall} />
      <ExpertContact matter={matter} />
    </>
  );
  // Unfolded for as long as a mistake in it can still be put right.
  const application = (
    <>
      <MatterCopy matter={matter} />
      <MatterParticulars matter={matter} />
      <MatterPaperwork matter={matter} />
    </>
  );
  return (
    <Columns
      main={
        <>
          <WhereItStands {...told} />
          {isRenewable && <MatterRenewal matter={matter} />}
          {symbol && isSymbolNews && (
            <HelpBanner icon={symbol.symbol} title={symbol.title} message={symbol.message} />
          )}
          <MatterDeadlines {...told} />
          {symbol && !isSymbolNews && <Notice icon={symbol.symbol} message={symbol.title} />}
          {!isRenewable && <MatterRenewal matter={matter} />}
          {!isDesktop && expert}
          {matter.isTracked && <ReadALetter matterId={matter.id} />}
          <MatterOpposition matter={matter} />
          {isUnfiled && application}
          <MatterTimeline matter={matter} />
        </>
      }
      side={
        <>
          {isDesktop && expert}
          <MatterDocuments matter={matter} />
          <MatterLinks matter={matter} rows={<MatterBrand matter={matter} />}>
            {!isUnfiled && application}
            <MatterNameCheck matter={matter} />
            <MatterDrafts matter={matter} />
            <MatterOrders matter={matter} />
          </MatterLinks>
          <OwnerActions {...told} />
        </>
      }
    />
  );
}
