import type { ClassReminder } from '@mohar/domain/classes/contract';
import type { ReactNode } from 'react';
import { Notice } from '@/components/common';
import { Reasons } from './Reasons';
import { say, word } from '@mohar/domain/wording/phrase';

export function ForgottenClasses({ forgotten }: { forgotten: readonly ClassReminder[] }): ReactNode {
  if (forgotten.length === 0) return null;
  return (
    <Notice
      tone="teal"
      icon="bulb-outline"
      title={say('names.report.forgottenTitle')}
      message={say('names.report.forgottenHint')}
    >
      <Reasons reasons={forgotten.map(({ reason }) => word(reason))} />
    </Notice>
  );
}
