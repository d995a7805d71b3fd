import { noticeParticulars } from '@mohar/domain/copies/notice';
import { noticeOrdered } from '@mohar/domain/matters/intake-of';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Button, Facts, SectionCard } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { evidenceFile } from '@/lib/drafting/files';
import { SHARE_ICON, shareFile } from '@/lib/files/linkedFiles';
import { navigate } from '@/lib/navigation/navigate';
import { EvidenceCard } from './EvidenceCard';
import { COPY_LOOK } from './looks';
import { worded } from '@mohar/domain/wording/worded';

export function MatterCopy({ matter }: { matter: MatterDetail }): ReactNode {
  const isOwner = useMay('instruct');
  const mayPrepare = useMay('prepare');
  const notice = noticeOrdered(matter);
  if (!notice) return null;
  // A finished notice outlives its report.
  const isReported = matter.evidence.length > 0;
  const copyId = isOwner && isReported ? notice.reportId : undefined;
  return (
    <>
      <SectionCard
        {...COPY_LOOK}
        title={say('copies.theCopy')}
        action={
          copyId ? { label: say('copies.view'), onPress: () => navigate('Copy', { copyId }) } : undefined
        }
      >
        <Facts facts={worded(noticeParticulars(notice))} />
      </SectionCard>
      {isReported && <EvidenceCard evidence={matter.evidence} copyId={copyId} />}
      {isReported && mayPrepare && (
        <Button
          label={say('drafting.annexures.bind')}
          icon={SHARE_ICON}
          variant="outlined"
          onPress={() => shareFile(evidenceFile(matter.id, 'copy'))}
        />
      )}
    </>
  );
}
