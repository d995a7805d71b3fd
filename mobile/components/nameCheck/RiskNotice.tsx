import type { NameReport } from '@mohar/domain/name-check/report';
import type { ReactNode } from 'react';
import { type Action, Notice } from '@/components/common';
import { RISK_LOOKS } from '@/lib/nameCheck/looks';
import { Reasons } from './Reasons';
import { say } from '@mohar/domain/wording/phrase';

interface Props {
  report: Pick<NameReport, 'markText' | 'niceClass' | 'risk'>;
  action?: Action;
}

export function RiskNotice({ report: { markText, niceClass, risk }, action }: Props): ReactNode {
  return (
    <Notice
      {...RISK_LOOKS[risk.level]}
      title={risk.title}
      message={say('names.risk.subject', { markText, niceClass })}
      action={action}
    >
      <Reasons reasons={risk.reasons} />
    </Notice>
  );
}
