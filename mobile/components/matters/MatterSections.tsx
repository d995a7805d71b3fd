import { canBeCopied } from '@mohar/domain/copies/claims';
import { awaitsFiling } from '@mohar/domain/matters/status';
import { symbolNotice } from '@mohar/domain/matters/symbols';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { storyOf } from '@mohar/domain/overview/story';
import { type ReactNode, useState } from 'react';
import { MatterAbroad } from '@/components/abroad/MatterAbroad';
import { MatterBrand } from '@/components/brands/MatterBrand';
import { MatterTogether } from '@/components/brands/MatterTogether';
import { NextCall } from '@/components/calls/NextCall';
import { Columns, HelpBanner, Notice } from '@/components/common';
import { PrivateNotes } from '@/components/console/PrivateNotes';
import { MatterCopy } from '@/components/copies/MatterCopy';
import { ReportCopyOffer } from '@/components/copies/ReportCopyOffer';
import { AddOnOffers } from '@/components/docket/AddOnOffers';
import { MatterDeadlines } from '@/components/docket/MatterDeadlines';
import { ObjectionCard } from '@/components/docket/ObjectionCard';
import { OppositionsCard } from '@/components/docket/OppositionsCard';
import { AskForQuote, QuoteRequests } from '@/components/docket/Quotes';
import type { DocketTask } from '@/components/docket/tasks';
import { ReadALetter } from '@/components/inbox/ReadALetter';
import { DraftsWaiting, MatterDrafts } from '@/components/drafting/MatterDrafts';
import { MatterNameCheck } from '@/components/nameCheck/MatterNameCheck';
import { MatterAmendment, MatterPaperwork } from '@/components/paperwork/MatterPaperwork';
import { EntryActions } from '@/components/portfolio/EntryActions';
import { MatterTracking, MissingDateNotice } from '@/components/portfolio/MatterTracking';
import { MatterRenewal } from '@/components/renewals/MatterRenewal';
import { MatterDocuments } from '@/components/requests/MatterDocuments';
import { MatterRequests } from '@/components/requests/MatterRequests';
import { MatterTasks } from '@/components/team/MatterTasks';
import { MatterOpposition } from '@/components/watch/MatterOpposition';
import { MatterWatch } from '@/components/watch/MatterWatch';
import { useIsStaff } from '@/hooks/useAccess';
import { useDocketDay } from '@/hooks/useDocketDay';
import { useResponsive } from '@/hooks/useResponsive';
import { ClientContact, ExpertContact } from './Contacts';
import { ExpertControls } from './ExpertControls';
import { FoldedCards } from './FoldedCards';
import { MatterOrders } from './MatterOrders';
import { MatterParticulars } from './MatterParticulars';
import { MatterTimeline } from './MatterTimeline';
import { OwnerActions } from './OwnerActions';
import { RelatedMatters } from './RelatedMatters';
import { StoryCard } from './StoryCard';
import { TaskSheet } from './TaskSheet';

export function MatterSections({ matter: loaded }: { matter: MatterDetail }): ReactNode {
  const { isDesktop } = useResponsive();
  const isExpert = useIsStaff();
  // Kept here because turning a tablet moves the controls to the other column, which would close their form.
  const [task, setTask] = useState<DocketTask | null>(null);
  const matter = { ...loaded, today: useDocketDay(loaded.today) };
  const story = storyOf(matter, isExpert ? 'expert' : 'owner');
  const told = { matter, story, onStart: setTask };
  const symbol = !isExpert && symbolNotice(matter, matter.today);
  // The symbol is the news only until something else happens.
  const SymbolBanner = story.stage === 'filed' || story.stage === 'registered' ? HelpBanner : Notice;
  const isUnfiled = awaitsFiling(matter.status);
  const people = isExpert ? (
    <>
      <ExpertControls {...told} />
      <ClientContact matter={matter} />
    </>
  ) : (
    <ExpertContact matter={matter} />
  );
  const application = (
    <>
      <MatterParticulars matter={matter} />
      <MatterPaperwork matter={matter} />
      <MatterNameCheck matter={matter} />
    </>
  );
  return (
    <>
      <Columns
        main={
          <>
            <MissingDateNotice matter={matter} />
            <StoryCard {...told} />
            <MatterTracking matter={matter} />
            {matter.isTracked && !isExpert && <ReadALetter matterId={matter.id} />}
            <MatterRequests matter={matter} />
            <MatterAmendment matter={matter} />
            <DraftsWaiting matter={matter} />
            <AddOnOffers matter={matter} />
            <QuoteRequests matter={matter} />
            <ObjectionCard matter={matter} stage={story.stage} />
            <OppositionsCard matter={matter} stage={story.stage} />
            {symbol && <SymbolBanner icon={symbol.symbol} title={symbol.title} message={symbol.message} />}
            <MatterDeadlines {...told} />
            {isExpert && <MatterTogether matter={matter} />}
            <NextCall call={matter.nextCall} />
            <MatterRenewal matter={matter} />
            <MatterAbroad matter={matter} />
            {!isDesktop && people}
            <MatterOpposition matter={matter} />
            <MatterCopy matter={matter} />
            {(isUnfiled || !matter.orderId) && application}
            {isExpert && matter.expert && <MatterTasks id={matter.id} expertId={matter.expert.id} />}
            {isExpert && <PrivateNotes matterId={matter.id} />}
            <MatterTimeline matter={matter} />
          </>
        }
        side={
          <>
            {isDesktop && people}
            <MatterDrafts matter={matter} />
            <MatterDocuments matter={matter} />
            <MatterWatch matter={matter} />
            {canBeCopied(matter) && <ReportCopyOffer from={{ matterId: matter.id }} />}
            {!isExpert && <MatterBrand matter={matter} />}
            <RelatedMatters matter={matter} />
            {isUnfiled || !matter.orderId ? (
              <MatterOrders matter={matter} />
            ) : (
              <FoldedCards kind={matter.kind}>
                {application}
                <MatterOrders matter={matter} />
              </FoldedCards>
            )}
            <AskForQuote {...told} />
            <EntryActions matter={matter} />
            {!isExpert && <OwnerActions matter={matter} />}
          </>
        }
      />
      {task && <TaskSheet matter={matter} task={task} onClose={() => setTask(null)} />}
    </>
  );
}
