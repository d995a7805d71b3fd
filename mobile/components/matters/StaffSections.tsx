import { awaitsFiling } from '@mohar/domain/matters/status';
import type { Story } from '@mohar/domain/overview/story';
import type { ReactNode } from 'react';
import { MatterTogether } from '@/components/brands/MatterTogether';
import { NextCall } from '@/components/calls/NextCall';
import { ClientContact } from '@/components/clients/ClientContact';
import { Columns } from '@/components/common';
import { PrivateNotes } from '@/components/console/PrivateNotes';
import { MatterCopy } from '@/components/copies/MatterCopy';
import { MatterDeadlines } from '@/components/docket/MatterDeadlines';
import type { DocketPartProps } from '@/components/docket/tasks';
import { MatterDrafts } from '@/components/drafting/MatterDrafts';
import { MatterNameCheck } from '@/components/nameCheck/MatterNameCheck';
import { MatterPaperwork } from '@/components/paperwork/MatterPaperwork';
import { EntryActions } from '@/components/portfolio/EntryActions';
import { MatterRenewal } from '@/components/renewals/MatterRenewal';
import { MatterDocuments } from '@/components/requests/MatterDocuments';
import { MatterTasks } from '@/components/team/MatterTasks';
import { MatterOpposition } from '@/components/watch/MatterOpposition';
import { useResponsive } from '@/hooks/useResponsive';
import { ExpertControls } from './ExpertControls';
import { MatterLinks } from './MatterLinks';
import { MatterOrders } from './MatterOrders';
import { MatterParticulars } from './MatterParticulars';
import { MatterTimeline } from './MatterTimeline';
import { WhereItStands } from './WhereItStands';

export function StaffSections(told: DocketPartProps & { story: Story }): ReactNode {
  const { matter } = told;
  const { isDesktop } = useResponsive();
  const isUnfiled = awaitsFiling(matter.status);
  const controls = (
    <>
      <ClientContact matter={matter} />
      <ExpertControls {...told} />
      <MatterDrafts matter={matter} />
    </>
  );
  const application = (
    <>
      <MatterParticulars matter={matter} />
      <MatterPaperwork matter={matter} />
      <MatterNameCheck matter={matter} />
    </>
  );
  return (
    <Columns
      main={
        <>
          <WhereItStands {...told} />
          <MatterDeadlines {...told} />
          <MatterTogether matter={matter} />
          <NextCall call={matter.nextCall} />
          <MatterRenewal matter={matter} />
          {!isDesktop && controls}
          <MatterOpposition matter={matter} />
          <MatterCopy matter={matter} />
          {isUnfiled && application}
          {matter.expert && <MatterTasks id={matter.id} expertId={matter.expert.id} />}
          <PrivateNotes matterId={matter.id} />
          <MatterTimeline matter={matter} />
        </>
      }
      side={
        <>
          {isDesktop && controls}
          <MatterDocuments matter={matter} />
          <MatterLinks matter={matter} rows={<EntryActions matter={matter} />}>
            {!isUnfiled && application}
            <MatterOrders matter={matter} />
          </MatterLinks>
        </>
      }
    />
  );
}
