import type { IntakeType } from '@mohar/domain/intake/intake';
import type { ReactNode } from 'react';
import type { IntakeSectionProps } from '@/lib/intake/intakeForm';
import { CopyrightCards } from './CopyrightCards';
import { OwnerCard } from './OwnerCard';
import { PatentCards } from './PatentCards';
import { TrademarkCards } from './TrademarkCards';

const CARDS = { trademark: TrademarkCards, copyright: CopyrightCards, patent: PatentCards };

/** Every question of an intake, for the applicant's draft and for the expert's amendment. */
export function IntakeCards({ type, form, files }: IntakeSectionProps & { type: IntakeType }): ReactNode {
  const Cards = CARDS[type];
  return (
    <>
      <Cards form={form} files={files} />
      <OwnerCard form={form} type={type} />
    </>
  );
}
