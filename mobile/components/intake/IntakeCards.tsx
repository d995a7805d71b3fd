import type { Right } from '@mohar/domain/rights/names';
import type { ReactNode } from 'react';
import type { IntakeSectionProps } from '@/lib/intake/intakeForm';
import { CopyrightCards } from './CopyrightCards';
import { DesignCards } from './DesignCards';
import { FurtherOwners } from './FurtherOwners';
import { OwnerCard } from './OwnerCard';
import { PatentCards } from './PatentCards';
import { TrademarkCards } from './TrademarkCards';

const CARDS = {
  trademark: TrademarkCards,
  copyright: CopyrightCards,
  patent: PatentCards,
  design: DesignCards,
};

/** Every question of an intake, for the applicant's draft and for the expert's amendment. */
export function IntakeCards({ type, form, files }: IntakeSectionProps & { type: Right }): ReactNode {
  const Cards = CARDS[type];
  return (
    <>
      <Cards form={form} files={files} />
      <OwnerCard form={form} type={type} />
      {type === 'trademark' && <FurtherOwners form={form} isFolded />}
    </>
  );
}
