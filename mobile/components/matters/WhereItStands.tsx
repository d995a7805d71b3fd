import type { Story } from '@mohar/domain/overview/story';
import type { ReactNode } from 'react';
import type { DocketPartProps } from '@/components/docket/tasks';
import { AddOnOffers } from '@/components/docket/AddOnOffers';
import { OppositionsCard } from '@/components/docket/OppositionsCard';
import { QuoteRequests } from '@/components/docket/Quotes';
import { DraftsWaiting } from '@/components/drafting/MatterDrafts';
import { MatterAmendment } from '@/components/paperwork/MatterPaperwork';
import { MatterTracking, MissingDateNotice } from '@/components/portfolio/MatterTracking';
import { MatterRequests } from '@/components/requests/MatterRequests';
import { StoryCard } from './StoryCard';

/** What a matter leads with on both sides: its stage, and whatever waits for an answer. */
export function WhereItStands(told: DocketPartProps & { story: Story }): ReactNode {
  const { matter, story } = told;
  return (
    <>
      <MissingDateNotice matter={matter} />
      <StoryCard {...told} />
      <MatterTracking matter={matter} />
      <MatterRequests matter={matter} />
      <MatterAmendment matter={matter} />
      <DraftsWaiting matter={matter} />
      <AddOnOffers matter={matter} />
      <QuoteRequests matter={matter} />
      <OppositionsCard matter={matter} stage={story.stage} />
    </>
  );
}
