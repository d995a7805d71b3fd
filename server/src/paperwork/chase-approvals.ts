import { versionLink } from '@mohar/domain/drafting/manuscripts';
import { dayInIndia } from '@mohar/domain/india/dates';
import { awaitsFiling, matterLink } from '@mohar/domain/matters/status';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { statusIs } from '../matters/find-matter';
import type { Chase, Waiting } from '../notifications/chase';

/** For `manuscriptApprovals as approval`, beside `matters`: it is its paper's last, still has its file, and the paper is unfiled. */
export const approvalIsLive = sql<boolean>`(
  not matters.is_closed and (not approval.precedes_filing or ${statusIs(awaitsFiling)})
  and exists (
    select from manuscript_versions as own where own.id = approval.version_id and own.document_id is not null
      and not exists (
        select from docket_steps as filed
        where filed.matter_id = matters.id and filed.step = any (approval.filed_as) and filed.position > approval.after_step
          and (filed.opposition_id <> own.opposition_id) is not true)
      and not exists (
        select from manuscript_versions as later join manuscript_approvals as sent on sent.version_id = later.id
        where (later.matter_id, later.manuscript) = (own.matter_id, own.manuscript) and later.number > own.number
          and (later.opposition_id <> own.opposition_id) is not true)))`;

/** An amendment's key is its matter's id, and a paper's is its version's. */
export const approvalChase: Chase<Waiting & { matterId: string }> = {
  kind: 'approval',
  waiting: ({ db }) =>
    db
      .selectFrom('amendments')
      .innerJoin('matters', 'matters.id', 'matterId')
      .select(['matters.id as key', 'title as about', 'userId', 'sentAt as since', 'matterId'])
      .where('amendments.status', '=', 'pending')
      .where(statusIs(awaitsFiling))
      .unionAll(
        db
          .selectFrom('manuscriptApprovals as approval')
          .innerJoin('matters', 'matters.id', 'matterId')
          .select(['versionId as key', 'title as about', 'userId', 'sentAt as since', 'matterId'])
          .where('approval.status', '=', 'pending')
          .where(approvalIsLive),
      ),
  write: ({ key, about, since, matterId }) => {
    const sent = { day: dayInIndia(since) };
    return key === matterId
      ? {
          topic: 'matters',
          title: phrase('reminders.approval.title', { matter: about }),
          body: phrase('reminders.approval.body', sent),
          link: matterLink(key),
        }
      : {
          topic: 'matters',
          title: phrase('drafting.chase.title', { matter: about }),
          body: phrase('drafting.chase.body', sent),
          link: versionLink(matterId, key),
        };
  },
};
