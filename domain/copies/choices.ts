import type { WantedPackage } from '../catalogue/pick-package';
import { isActive, isWithOffice, NOTICE_KINDS, type NoticeKind } from '../matters/status';
import { OPPOSITION_PACKAGE } from '../watch/contract';
import type { CopyReport } from './contract';

export type Choice = NoticeKind | 'opposition' | 'court' | 'call';

/** Going to court has no package. It is priced by quote. */
export const CHOICE_PACKAGES = {
  takedown: { grants: 'notice', variant: 'takedown' },
  legal_notice: { grants: 'notice', variant: 'legal_notice' },
  opposition: OPPOSITION_PACKAGE,
  call: { grants: 'call', variant: 'half_hour' },
} satisfies Partial<Record<Choice, WantedPackage>>;

type Standing = Pick<CopyReport, 'claim' | 'link'> & {
  notices: Pick<CopyReport['notices'][number], 'kind' | 'status'>[];
};

export function obstacleTo(
  kind: NoticeKind,
  { claim, link, notices }: Standing,
): 'no_claim' | 'no_link' | 'under_way' | null {
  if (notices.some((notice) => notice.kind === kind && isActive(notice.status))) return 'under_way';
  if (!claim) return 'no_claim';
  return kind === 'takedown' && !link ? 'no_link' : null;
}

/** Only what can be done about this copy now. An opposition leads, because its last day cannot be moved. */
export function choicesFor(report: Standing & Pick<CopyReport, 'opposable'>): Choice[] {
  const choices: (Choice | false)[] = [
    report.opposable !== null && 'opposition',
    ...NOTICE_KINDS.filter((kind) => !obstacleTo(kind, report)),
    report.notices.some(({ status }) => isWithOffice(status)) && 'court',
    'call',
  ];
  return choices.filter((choice) => choice !== false);
}
