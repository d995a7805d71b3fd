import { parseInput } from '@mohar/domain/contract/parse-input';
import { conflict } from '@mohar/domain/contract/refusal';
import { obstacleTo } from '@mohar/domain/copies/choices';
import { copyLink } from '@mohar/domain/copies/contract';
import {
  type NoticeIntake,
  noticeParticulars,
  noticeRequest,
  noticeWarning,
} from '@mohar/domain/copies/notice';
import { matterLink, type NoticeKind } from '@mohar/domain/matters/status';
import { phrase } from '@mohar/domain/wording/phrase';
import type { InferType } from 'yup';
import { abandonRefundedMatter, openMatter } from '../matters/open-matter';
import type { Grant } from '../orders/grant';
import { asAccount } from '../platform/access/members';
import type { Work } from '../platform/work';
import { takeUpAlert } from '../watch/answer-alert';
import { requireClearance } from '../watch/conflict-reviews';
import { findAlertFor } from '../watch/find-alerts';
import { lockReport, readReport, type ReportRow } from './find-reports';
import { attachEvidence } from './follow-notice';

async function requireSendable(
  work: Work,
  userId: string,
  kind: NoticeKind,
  copyId: string,
): ReturnType<typeof readReport> {
  await lockReport(work, asAccount(userId), copyId);
  const report = await readReport(work, asAccount(userId), copyId);
  const obstacle = obstacleTo(kind, report);
  if (obstacle)
    throw conflict(
      obstacle === 'under_way' ? 'already_paid' : 'no_package',
      phrase(`copies.obstacle.${obstacle}`),
      {
        link: copyLink(copyId),
      },
    );
  await requireClearance(work, userId, { copyId });
  return report;
}

function intakeFrom(request: InferType<typeof noticeRequest>, report: ReportRow): NoticeIntake {
  const { right, subject, matterId, seller, sellerAddress, link, account, seenOn } = report;
  return { ...request, right, subject, matterId, seller, sellerAddress, link, account, seenOn };
}

/** Sells a takedown notice or a legal notice about a reported copy. */
export const noticeGrant: Grant<NoticeIntake> = {
  async check(work, { userId, offer, intake: sent }) {
    const kind = offer.variant as NoticeKind;
    const request = parseInput(noticeRequest, sent, work);
    const report = await requireSendable(work, userId, kind, request.reportId);
    const intake = intakeFrom(request, report);
    return {
      intake,
      title: phrase('copies.order.subject', { subject: intake.subject, seller: intake.seller }),
      summary: noticeParticulars(intake),
      warning: noticeWarning(kind, intake),
      // A copy that comes back can be sent another.
      claim: `${kind}:${report.id}:${report.notices.filter((notice) => notice.kind === kind).length}`,
    };
  },

  async fulfil(work, order) {
    const kind = order.variant as NoticeKind;
    const report = await requireSendable(work, order.userId, kind, order.intake.reportId);
    // A payment can come late, after the report was corrected.
    const intake = intakeFrom(order.intake, report);
    // A matter's title is never translated, so it holds only the owner's own words.
    const title = `${intake.subject} · ${intake.seller}`;
    const matter = await openMatter(work, { ...order, title, intake }, { right: report.right, kind });
    await attachEvidence(work, matter, report.id);
    const alert = report.alertId && (await findAlertFor(work, asAccount(order.userId), report.alertId));
    if (alert && alert.status === 'new' && !alert.opposeBy) await takeUpAlert(work, alert);
    return { link: matterLink(matter.id), matterId: matter.id };
  },

  revoke: abandonRefundedMatter,
};
