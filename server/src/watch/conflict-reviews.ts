import { conflict } from '@mohar/domain/contract/refusal';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { tellStaff } from '../notifications/tell-staff';
import { markStale } from '../platform/realtime';
import { type Actor, inTransaction, type Work } from '../platform/work';
import { findAlertFor } from './find-alerts';
import { type Opposable, type Target, findOpposable } from './find-opposable';

// An opposition or a notice against another client waits for the admin. Nothing that the opponent is sent may say why.

export function wordsFor({ opposeBy }: Pick<Opposable, 'opposeBy'>): 'assignment' | 'copies' {
  return opposeBy ? 'assignment' : 'copies';
}

export function tellOpponent(news: 'waiting' | 'accepted' | 'declined', { opposeBy }: Opposable): Phrase {
  return opposeBy ? phrase(`assignment.review.${news}`, { opposeBy }) : phrase(`copies.review.${news}`);
}

export async function requireClearance(work: Work, userId: string, target: Target): Promise<void> {
  const found = await findOpposable(work, userId, target);
  if (found?.decision === 'declined') throw conflict('review_declined', tellOpponent('declined', found));
  if (!found || found.decision || found.otherSideIds.length === 0) return;
  throw found.reviewId
    ? conflict('review_waiting', tellOpponent('waiting', found))
    : conflict('review_needed', phrase(`${wordsFor(found)}.review.needed`), target);
}

export function askForReview(work: Work, actor: Actor, target: Target): Promise<void> {
  return inTransaction(work, async (work) => {
    if ('alertId' in target) await findAlertFor(work, actor.id, target.alertId);
    const found = await findOpposable(work, actor.accountId, target);
    if (!found || found.reviewId || found.otherSideIds.length === 0) return;
    const { userId, alertId, reportId, right, applicationNo, mark, proprietor, opposeBy } = found;
    await work.db
      .insertInto('conflictReviews')
      .values({
        userId,
        alertId,
        reportId,
        right,
        applicationNo,
        mark,
        proprietor,
        opposeBy,
        askedAt: work.now,
      })
      .onConflict((asked) => asked.doNothing())
      .execute();
    await markStale(work, [userId], 'quotes');
    await tellStaff(work, 'operate', {
      topic: 'matters',
      title: phrase(`${wordsFor(found)}.review.admin.title`),
      body:
        applicationNo && opposeBy
          ? phrase('assignment.review.admin.body', { applicationNo, opposeBy })
          : phrase('copies.review.admin.body'),
      onceKey: `conflict:${alertId ?? userId}:${applicationNo ?? reportId}`,
    });
  });
}
