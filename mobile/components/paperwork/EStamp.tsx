import type { FileKind } from '@mohar/domain/files/file-kinds';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Notice } from '@/components/common';
import { UploadCard } from '@/components/files';
import { useIsStaff } from '@/hooks/useAccess';
import { useAttachStamp } from '@/hooks/usePaperwork';
import { fileIdOf } from '@/lib/intake/intakeForm';
import { navigate } from '@/lib/navigation/navigate';

const PRINTABLE: readonly FileKind[] = ['pdf', 'jpg', 'png'];

/** Goes with the request for an authorisation: the firm attaches the e-stamp, and the client opens it. */
export function EStamp({
  matter: { id: matterId, threadId, paperwork },
}: {
  matter: MatterDetail;
}): ReactNode {
  const isStaff = useIsStaff();
  const attach = useAttachStamp();
  const documentId = paperwork.eStampId;
  if (documentId)
    return (
      <Notice
        tone="green"
        title={say('paperwork.eStamp.attached')}
        message={say(isStaff ? 'paperwork.eStamp.forExpert' : 'paperwork.eStamp.body')}
        action={{ label: say('paperwork.eStamp.open'), onPress: () => navigate('Document', { documentId }) }}
      />
    );
  if (!isStaff) return null;
  return (
    <UploadCard
      compact
      label={say('paperwork.eStamp')}
      hint={say('paperwork.eStamp.prompt')}
      kinds={PRINTABLE}
      folder="applications"
      threadId={threadId}
      value={null}
      onChange={(file) =>
        file && attach.mutateAsync({ params: { matterId }, body: { documentId: fileIdOf(file) } })
      }
    />
  );
}
