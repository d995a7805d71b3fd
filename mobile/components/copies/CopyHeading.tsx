import type { CopySummary } from '@mohar/domain/copies/contract';
import { siteOf } from '@mohar/domain/copies/link';
import { isActive } from '@mohar/domain/matters/status';
import { statusName } from '@mohar/domain/matters/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { RecordHeading } from '@/components/common';
import { STAGE_LOOKS } from '@/lib/matters/looks';
import { COPY_LOOK } from './looks';

export function CopyHeading({
  copy: { seller, link, notices, reportedAt: day },
}: {
  copy: CopySummary;
}): ReactNode {
  const notice = notices.find(({ status }) => isActive(status)) ?? notices[0];
  const site = siteOf(link);
  return (
    <RecordHeading
      look={COPY_LOOK}
      title={seller}
      status={
        notice
          ? { label: statusName(notice), tone: STAGE_LOOKS[notice.status].tone }
          : { label: say('copies.onlyKept'), tone: 'blue' }
      }
      caption={site ? say('copies.reportedAt', { site, day }) : say('copies.reportedOn', { day })}
    />
  );
}
