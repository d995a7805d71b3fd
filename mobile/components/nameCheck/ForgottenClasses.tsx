import type { ForgottenClass } from '@mohar/domain/classes/contract';
import { REPORT_WORDS } from '@mohar/domain/name-check/wording';
import type { ReactNode } from 'react';
import { Notice } from '@/components/common';
import { Reasons } from './Reasons';

export function ForgottenClasses({ forgotten }: { forgotten: readonly ForgottenClass[] }): ReactNode {
  if (forgotten.length === 0) return null;
  return (
    <Notice
      tone="teal"
      icon="bulb-outline"
      title={REPORT_WORDS.forgottenTitle}
      message={REPORT_WORDS.forgottenHint}
    >
      <Reasons reasons={forgotten.map(({ reason }) => reason)} />
    </Notice>
  );
}
