import { awaitsFiling } from '@mohar/domain/matters/status';
import { symbolNotice } from '@mohar/domain/matters/symbols';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { type ReactNode, useState } from 'react';
import { NextCall } from '@/components/calls/NextCall';
import { Columns, HelpBanner } from '@/components/common';
import { PrivateNotes } from '@/components/console/PrivateNotes';
import { MatterDeadlines } from '@/components/docket/MatterDeadlines';
import { MatterNameCheck } from '@/components/nameCheck/MatterNameCheck';
import { MatterPaperwork } from '@/components/paperwork/MatterPaperwork';
import { MatterRenewal } from '@/components/renewals/MatterRenewal';
import { MatterCertificate } from '@/components/requests/MatterCertificate';
import { MatterDocuments } from '@/components/requests/MatterDocuments';
import { MatterRequests } from '@/components/requests/MatterRequests';
import { MatterOpposition } from '@/components/watch/MatterOpposition';
import { MatterWatch } from '@/components/watch/MatterWatch';
import { useResponsive } from '@/hooks/useResponsive';
import { useUser } from '@/hooks/useSession';
import { ClientContact, ExpertContact } from './Contacts';
import { ExpertControls, type ExpertTask, ExpertTaskSheet } from './ExpertControls';
import { MatterOrders } from './MatterOrders';
import { MatterParticulars } from './MatterParticulars';
import { MatterTimeline } from './MatterTimeline';
import { NextStepCard } from './NextStepCard';
import { OwnerActions } from './OwnerActions';
import { RelatedMatters } from './RelatedMatters';

export function MatterSections({ matter }: { matter: MatterDetail }): ReactNode {
  const { isDesktop } = useResponsive();
  const isExpert = useUser().role === 'expert';
  // Kept here because turning a tablet moves the controls to the other column, which would close their form.
  const [task, setTask] = useState<ExpertTask | null>(null);
  const symbol = !isExpert && symbolNotice(matter, matter.today);
  const controls = isExpert && <ExpertControls matter={matter} onStart={setTask} />;
  const contact = isExpert ? <ClientContact matter={matter} /> : <ExpertContact matter={matter} />;
  // An expert opens an unfiled matter to check what will be filed, so only a deadline comes before that.
  const isUnderReview = isExpert && awaitsFiling(matter.status) && matter.docket.running.length === 0;
  const subject = (
    <>
      <MatterRenewal matter={matter} />
      <MatterOpposition matter={matter} />
      {isUnderReview && <MatterParticulars matter={matter} />}
      <MatterPaperwork matter={matter} />
      {!isUnderReview && <MatterParticulars matter={matter} />}
    </>
  );

  return (
    <>
      <Columns
        main={
          <>
            {!isExpert && <MatterCertificate matter={matter} />}
            {symbol && <HelpBanner icon={symbol.symbol} title={symbol.title} message={symbol.message} />}
            <NextStepCard matter={matter} />
            {!isDesktop && controls}
            <NextCall call={matter.nextCall} />
            <MatterRequests matter={matter} />
            {isUnderReview && subject}
            <MatterDeadlines matter={matter} />
            {isExpert && <PrivateNotes matterId={matter.id} />}
            {!isDesktop && contact}
            {!isUnderReview && subject}
            <MatterTimeline matter={matter} />
          </>
        }
        side={
          <>
            {isDesktop && controls}
            {isDesktop && contact}
            <MatterDocuments matter={matter} />
            <MatterWatch matter={matter} />
            <MatterNameCheck matter={matter} />
            <MatterOrders matter={matter} />
            <RelatedMatters matter={matter} />
            {!isExpert && <OwnerActions matter={matter} />}
          </>
        }
      />
      {task && <ExpertTaskSheet matter={matter} task={task} onClose={() => setTask(null)} />}
    </>
  );
}
