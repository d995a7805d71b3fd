import { intakeOf } from '@mohar/domain/matters/intake-of';
import { awaitsFiling, isActive } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { papersNeededBy } from '@mohar/domain/paperwork/papers';
import { RIGHTS } from '@mohar/domain/rights/rights';
import type { ReactNode } from 'react';
import { useIsStaff } from '@/hooks/useAccess';
import { AmendmentCard } from './AmendmentCard';
import { ChecklistCard } from './ChecklistCard';
import { ExpertPapersCard, PapersAheadCard } from './PapersCards';
import { RepresentationCard } from './RepresentationCard';

export function MatterAmendment({ matter }: { matter: MatterDetail }): ReactNode {
  const intake = intakeOf(matter, 'application');
  const { amendment } = matter.paperwork;
  if (!intake || !amendment || amendment.status === 'approved' || !awaitsFiling(matter.status)) return null;
  return <AmendmentCard matterId={matter.id} intake={intake} amendment={amendment} />;
}

export function MatterPaperwork({ matter }: { matter: MatterDetail }): ReactNode {
  const PapersCard = useIsStaff() ? ExpertPapersCard : PapersAheadCard;
  const { status } = matter;
  const intake = intakeOf(matter, 'application');
  if (papersNeededBy(matter).length === 0) return null;
  const representation = intake && RIGHTS[intake.type].application.representation?.(intake);
  return (
    <>
      {representation && <RepresentationCard matter={matter} {...representation} />}
      {isActive(status) && <PapersCard matter={matter} />}
      {intake && RIGHTS[intake.type].application.hasChecklist && <ChecklistCard matter={matter} />}
    </>
  );
}
