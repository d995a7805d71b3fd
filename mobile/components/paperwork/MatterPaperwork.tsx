import { isIntake } from '@mohar/domain/intake/intake';
import { awaitsFiling, isActive } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { useUser } from '@/hooks/useSession';
import { AmendmentCard } from './AmendmentCard';
import { ChecklistCard } from './ChecklistCard';
import { ExpertPapersCard, PapersAheadCard } from './PapersCards';

export function MatterPaperwork({ matter }: { matter: MatterDetail }): ReactNode {
  const PapersCard = useUser().role === 'expert' ? ExpertPapersCard : PapersAheadCard;
  const { intake, status } = matter;
  const { amendment } = matter.paperwork;
  if (matter.kind !== 'application' || !isIntake(intake)) return null;
  return (
    <>
      {amendment && amendment.status !== 'approved' && awaitsFiling(status) && (
        <AmendmentCard matterId={matter.id} intake={intake} amendment={amendment} />
      )}
      {isActive(status) && <PapersCard matter={matter} intake={intake} />}
      {intake.type === 'patent' && <ChecklistCard matter={matter} />}
    </>
  );
}
